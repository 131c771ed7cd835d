export { StatisticsScreen as default } from "@/features/stats/StatisticsScreen";
