export { TaskEditScreen as default } from "@/features/tasks/TaskEditScreen";
