import { useState } from "react";

/** Holds on to a record once found, so that deleting it does not flash "not found" on the way out. */
export function useLastDefined<Found>(found: Found | undefined): Found | undefined {
  const [last, setLast] = useState(found);
  if (last === undefined && found !== undefined) setLast(found);
  return found ?? last;
}
