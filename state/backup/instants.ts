// Tools that know dates write them again in their own way: without ".000", or in the local zone.
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

/** Without a zone it would be a guess. */
const WITH_ZONE = /^\d{4}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;

const isAsStored = (text: string): boolean => text[10] === "T" && text[23] === "Z";

/** An instant in the one spelling that storage has. Anything else comes back as it is. */
export function normalizeInstant(value: unknown): unknown {
  if (typeof value !== "string" || isAsStored(value) || !WITH_ZONE.test(value)) return value;
  const date = parseISO(value);
  return isValid(date) ? date.toISOString() : value;
}

/** Respells freshly parsed JSON in place. Only instants have a name that ends in "At". */
export function respellInstants(json: object): void {
  const fields = json as Record<string, unknown>;
  for (const name in fields) {
    const value = fields[name];
    if (typeof value === "object" && value !== null) respellInstants(value);
    else if (name.endsWith("At")) fields[name] = normalizeInstant(value);
  }
}
