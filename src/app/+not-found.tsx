import { MissingScreen } from "@/components/missing-screen";

export default function NotFound() {
  return <MissingScreen thing="page" />;
}
