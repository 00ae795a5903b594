export { TaskScreen as default } from "@/screens/task/task-screen";
