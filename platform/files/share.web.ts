import { Share } from "react-native";

import { download } from "./download";

export async function shareMarkdown(title: string, markdown: string): Promise<void> {
  if (!navigator.share) return download(`${title}.md`, "text/markdown", markdown);
  await Share.share({ title, message: markdown }).catch((error: Error) => {
    const cancelled = error.name === "AbortError";
    if (!cancelled) throw error;
  });
}
