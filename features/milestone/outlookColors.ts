import type { Color } from "@/constants/theme";
import type { Outlook } from "@/lib/plan/plan";

export const OUTLOOK_COLORS: Record<Outlook["kind"], Color> = {
  onTrack: "good",
  tight: "caution",
  tooMuch: "danger",
  noPace: "text",
  noTasks: "text",
  overdue: "text",
};
