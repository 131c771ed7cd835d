import { Share } from "react-native";

export async function shareMarkdown(title: string, markdown: string): Promise<void> {
  await Share.share({ title, message: markdown }, { subject: title });
}
