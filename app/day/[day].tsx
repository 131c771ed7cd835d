export { DayLogScreen as default } from "@/features/dayLog/DayLogScreen";
