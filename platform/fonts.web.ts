// Not expo-font, which restyles the page for each font and polls to learn that it has loaded.

/** `files` are by family name. In a browser an imported file is its address. */
export const loadFonts = (files: Record<string, number>): Promise<unknown> =>
  Promise.all(
    Object.entries(files).map(([family, address]) => {
      const face = new FontFace(family, `url("${address}")`);
      document.fonts.add(face);
      return face.load();
    }),
  );
