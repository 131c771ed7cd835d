import { useState } from "react";

/** Holds on to a record once found, so that deleting it does not flash "not found" on the way out. */
export function useKept<Found>(found: Found | undefined): Found | undefined {
  const [kept, setKept] = useState(found);
  if (kept === undefined && found !== undefined) setKept(found);
  return found ?? kept;
}
