export { TimerScreen as default } from "@/features/timer/TimerScreen";
