export { RecapScreen as default } from "@/features/milestone/RecapScreen";
