import { loadAsync } from "expo-font";

/** `files` are by family name. */
export const loadFonts = (files: Record<string, number>): Promise<unknown> => loadAsync(files);
