import { Platform } from "react-native";

/** iOS drops a modal that is presented while the last one is still sliding away. */
export const MODAL_EXIT_MS = Platform.OS === "ios" ? 600 : 0;
