export { TypesScreen as default } from "@/screens/types/types-screen";
