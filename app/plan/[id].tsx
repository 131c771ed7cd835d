export { PlanScreen as default } from "@/features/milestone/PlanScreen";
