import { useState } from "react";

/** Holds on to what was found last, so that deleting a record does not flash "not found". */
export function useLastDefined<Found>(found: Found | undefined): Found | undefined {
  const [last, setLast] = useState(found);
  if (found !== undefined && found !== last) setLast(found);
  return found ?? last;
}
