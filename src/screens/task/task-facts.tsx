import { ComplexityDots, PriorityMark, TypeBadge } from "@/components/task-marks";
import { ColorDot } from "@/components/ui/color-dot";
import { Group } from "@/components/ui/group";
import { FactRow } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { colorName } from "@/domain/colors";
import { dateTimeLabel, fullDayLabel } from "@/domain/date-labels";
import { isOverdue } from "@/domain/days";
import type { Task, TaskType } from "@/domain/schema";
import { useToday } from "@/hooks/use-today";

export function TaskFacts({ task, type }: { task: Task; type: TaskType }) {
  const isLate = isOverdue(task, useToday());
  const dueDate = task.dueDate ? fullDayLabel(task.dueDate) : "None";
  return (
    <>
      <Group>
        <FactRow label="Type">
          <TypeBadge name={type.name} color={type.color} />
        </FactRow>
        <FactRow label="Priority">
          <PriorityMark priority={task.priority} size="body" />
        </FactRow>
        <FactRow label="Complexity">
          <ComplexityDots count={task.complexity} />
          <Text>{task.complexity} of 5</Text>
        </FactRow>
        <FactRow label="Due date">
          <Text tone={isLate ? "critical" : "ink"}>
            {isLate ? `Overdue · ${dueDate}` : dueDate}
          </Text>
        </FactRow>
        <FactRow label="Color">
          {task.color !== null && <ColorDot color={task.color} size={14} />}
          <Text>{task.color ? colorName(task.color) : "None"}</Text>
        </FactRow>
      </Group>
      <Group role="group" aria-label="History">
        <FactRow label="Created">
          <Text>{dateTimeLabel(task.createdAt)}</Text>
        </FactRow>
        <FactRow label="Updated">
          <Text>{dateTimeLabel(task.updatedAt)}</Text>
        </FactRow>
        <FactRow label="Completed">
          <Text>{task.completedAt ? dateTimeLabel(task.completedAt) : "Not yet"}</Text>
        </FactRow>
      </Group>
    </>
  );
}
