// Not expo-localization, whose web version asks for no hour and so never learns its style.
export const uses24HourClock = (): boolean =>
  !new Intl.DateTimeFormat(navigator.language, { hour: "numeric" }).resolvedOptions().hour12;
