export { BlockEditScreen as default } from "@/features/dayLog/BlockEditScreen";
