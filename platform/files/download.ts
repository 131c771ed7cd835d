/** Longer than a browser takes to start reading it. */
const URL_LIFETIME_MS = 60_000;

/** Hands text to the browser as a download. Only `.web.ts` files may use this. */
export function download(name: string, type: string, text: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = name;
  link.click();
  setTimeout(URL.revokeObjectURL, URL_LIFETIME_MS, link.href);
}
