import * as v from "valibot";

import { type Block, LIMITS } from "../records";
import { line } from "./fields";

export type BlockFields = Pick<
  Block,
  "taskId" | "discipline" | "day" | "time" | "completed" | "note"
> & { minutes: number };

export const noteForm = v.object({ note: line(LIMITS.note) });
