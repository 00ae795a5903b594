import { byStatus, toTypeList, type Board } from "./board";
import { SWATCHES } from "./colors";
import { TYPES_LIMIT } from "./limits";
import { MAX_TYPES, taskTypeSchema, type Settings, type TaskType } from "./schema";

export type TypeDraft = Pick<TaskType, "name" | "color">;

/** Two names are the same type when their keys are equal. */
export function typeNameKey(name: string): string {
  return name.trim().normalize("NFC").toLowerCase();
}

export function typeNamed(types: readonly TaskType[], name: string): TaskType | undefined {
  return types.find((type) => typeNameKey(type.name) === typeNameKey(name));
}

export function typeNameError(types: Board["types"], name: string, ownId?: string) {
  const { error } = taskTypeSchema.shape.name.safeParse(name);
  if (error) return error.issues[0]?.message;
  const twin = typeNamed(types, name);
  return twin && twin.id !== ownId ? `There is already a type named “${twin.name}”` : undefined;
}

export function whyNoNewType(types: Board["types"]): string | undefined {
  return types.length >= MAX_TYPES ? `${TYPES_LIMIT}. Delete one to add another.` : undefined;
}

export function whyNoTypeDeletion(types: Board["types"]): string | undefined {
  return types.length === 1
    ? "Every task needs a type, so the last one can't be deleted."
    : undefined;
}

export function leastUsedSwatch(types: Board["types"]): string {
  const uses = (color: string) => types.filter((type) => type.color === color).length;
  return Object.values(SWATCHES).reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

export function appendType(types: Board["types"], type: Omit<TaskType, "order">): Board["types"] {
  const order = Math.max(...types.map((other) => other.order)) + 1;
  return toTypeList([...types, { ...type, order: Math.min(order, Number.MAX_SAFE_INTEGER) }]);
}

export function addType(board: Board, id: string, { name, color }: TypeDraft): Board {
  if (whyNoNewType(board.types) || typeNameError(board.types, name)) return board;
  const type = { id, name: name.trim(), color, isDefault: false };
  return { ...board, types: appendType(board.types, type) };
}

export function editType(board: Board, id: string, draft: TypeDraft): Board {
  const name = draft.name.trim();
  const type = board.types.find((other) => other.id === id);
  if (!type || typeNameError(board.types, name, id)) return board;
  if (type.name === name && type.color === draft.color) return board;
  const edited = { ...type, name, color: draft.color };
  return {
    ...board,
    types: toTypeList(board.types.map((other) => (other === type ? edited : other))),
  };
}

/** A filter names each existing type and each priority once at most. */
export function withTidyFilter(settings: Settings, types: Board["types"]): Settings {
  const { typeIds, priorities } = settings.boardFilter;
  const boardFilter = {
    typeIds: [...new Set(typeIds)].filter((id) => types.some((type) => type.id === id)),
    priorities: [...new Set(priorities)],
  };
  // Any new filter, even an equal one, draws the board afresh from its top.
  const isTidy =
    boardFilter.typeIds.length === typeIds.length &&
    boardFilter.priorities.length === priorities.length;
  return isTidy ? settings : { ...settings, boardFilter };
}

/** Reassigned tasks keep their `updatedAt`, so they never beat a real edit in a merge. */
export function deleteType(board: Board, id: string, heirId: string): Board {
  const others = board.types.filter((type) => type.id !== id);
  if (others.length === board.types.length || !others.some((type) => type.id === heirId)) {
    return board;
  }
  const types = toTypeList(others);
  const columns = byStatus((status) =>
    board.columns[status].map((task) => (task.typeId === id ? { ...task, typeId: heirId } : task)),
  );
  return { columns, types, settings: withTidyFilter(board.settings, types) };
}
