export { TabNavigator as default } from "@/features/shell/navigators";
