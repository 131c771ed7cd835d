export function reveal(target: HTMLElement): void {
  // Enough to show the field above its message.
  target.style.scrollMargin = "96px 0 12px";
  target.scrollIntoView({ block: "nearest" });
}
