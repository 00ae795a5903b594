export { BoardScreen as default } from "@/screens/board/board-screen";
