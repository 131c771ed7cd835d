import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { DateBox } from "@/components/forms/DateBox";
import { ErrorLine } from "@/components/forms/Labelled";
import { IconAction } from "@/components/ui/IconAction";
import { layout } from "@/components/ui/layout";
import { type Day, isDay, shiftDay } from "@/lib/calendar";
import { t } from "@/locales/i18n";
import { useToday } from "@/state/AppProvider";

interface Props {
  day: Day;
  onChange: (day: Day) => void;
}

export function DaySelector({ day, onChange }: Props): ReactNode {
  const today = useToday();
  // In a browser a date is typed, and is not a day until it is complete.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function go(to: string): void {
    setUnfinished(isDay(to) ? null : to);
    if (isDay(to)) onChange(to);
  }

  return (
    <View style={layout.content}>
      <View style={layout.row}>
        <IconAction
          icon="chevron-left"
          label={t("dayLog.previous")}
          repeats
          onPress={() => go(shiftDay(day, -1))}
          testID="previous-day"
        />
        <View style={layout.fill}>
          <DateBox
            label={t("dayLog.day")}
            value={unfinished ?? day}
            lastDay={today}
            onChange={go}
            testID="log-date"
          />
        </View>
        <IconAction
          icon="chevron-right"
          label={t("dayLog.next")}
          repeats
          disabled={day >= today}
          onPress={() => go(shiftDay(day, 1))}
          testID="next-day"
        />
      </View>
      <ErrorLine message={unfinished === null ? undefined : t("invalid.date")} />
    </View>
  );
}
