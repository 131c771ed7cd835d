import { Share } from "react-native";

function download(name: string, markdown: string): void {
  const link = document.createElement("a");
  link.href = `data:text/markdown;charset=utf-8,${encodeURIComponent(markdown.toWellFormed())}`;
  link.download = name;
  link.click();
}

export async function shareMarkdown(title: string, markdown: string): Promise<void> {
  if (!navigator.share) return download(`${title}.md`, markdown);
  await Share.share({ title, message: markdown }).catch((error: Error) => {
    const cancelled = error.name === "AbortError";
    if (!cancelled) throw error;
  });
}
