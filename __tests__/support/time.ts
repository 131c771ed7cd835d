export const ZONES = [
  "UTC",
  "America/Los_Angeles",
  "Pacific/Auckland",
  "Asia/Kolkata",
  "America/St_Johns",
  "America/Santiago",
];

export const TODAY = "2027-01-06";

/** A local time of day, today unless another day is given. */
export const at = (time, day = TODAY) => new Date(`${day}T${time}`).getTime();

export const setTimeZone = (zone) => globalThis.setTimeZone(zone);
