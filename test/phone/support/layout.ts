import { fireEvent, screen } from "expo-router/testing-library";
import { ScrollView, View } from "react-native";
import { STATUSES } from "@/domain/schema";

// Nothing is laid out under Jest, so these sizes stand in for what a phone would measure.
export const HEADER_HEIGHT = 70;
export const ROW_HEIGHT = 90;
const STAGE_HEIGHT = 640;

const EVERYWHERE = { includeHiddenElements: true };

function report(element, width, height) {
  fireEvent(element, "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

export function layOutBoard({ width }) {
  const stage = screen.queryByTestId("stage", EVERYWHERE);
  if (!stage) return;
  const laneWidth = width < 768 ? width : width / STATUSES.length;
  View.prototype.measure = (done) => done(0, 0, laneWidth, ROW_HEIGHT, 0, 0);

  report(stage, width, STAGE_HEIGHT);
  report(screen.getByTestId("column-header-backlog", EVERYWHERE), laneWidth, HEADER_HEIGHT);
  for (const status of STATUSES) {
    const list = screen.getByTestId(`column-${status}`, EVERYWHERE).findByType(ScrollView);
    report(list, laneWidth, STAGE_HEIGHT - HEADER_HEIGHT);
  }
}
