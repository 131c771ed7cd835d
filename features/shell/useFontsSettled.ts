import { useEffect, useState } from "react";

import { FONT_FILES } from "@/constants/fontFiles";
import { loadFonts } from "@/platform/fonts";
import { logged } from "@/platform/log";

// Not `useFonts`, which would start only after the router's first render.
const loading = loadFonts(FONT_FILES).catch(logged("load the fonts"));

/** Whether the fonts have loaded or failed; the system's own stand in for any that failed. */
export function useFontsSettled(): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => void loading.then(() => setSettled(true)), []);
  return isSettled;
}
