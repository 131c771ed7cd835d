import type { Data } from "../data";
import type { Settings } from "../records";

export const changeSettings = (data: Data, changes: Partial<Settings>): Data => ({
  ...data,
  settings: { ...data.settings, ...changes },
});
