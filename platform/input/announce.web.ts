/** The region is in public/index.html: a screen reader may miss one that arrives with its text. */
export function announce(message: string): void {
  document.getElementById("announcer")?.replaceChildren(message);
}
