import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { fieldStyles } from "./TextField";
import { ActionButton } from "../ui/ActionButton";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Sheet } from "../ui/Sheet";
import { Touchable } from "../ui/Touchable";

import { palette } from "@/constants/theme";
import { type Day, dayOf, instantOf, isDay, isTimeOfDay, startOf, timeOf } from "@/lib/calendar";
import { clockText, dayText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useStoreState } from "@/state/AppProvider";

export interface DateBoxProps {
  label: string;
  /** A day or an `HH:MM` time, or "" for none. In a browser it may also be a mistyped one. */
  value: string;
  mode?: "date" | "time";
  /** The last day that the picker offers. */
  lastDay?: Day;
  onChange: (value: string) => void;
  testID: string;
}

function dateOf(value: string, isTime: boolean): Date {
  if (!value) return new Date();
  return isTime ? new Date(instantOf({ day: dayOf(Date.now()), time: value })) : startOf(value);
}

export function DateBox(props: DateBoxProps): ReactNode {
  const { label, mode = "date", lastDay, onChange, testID } = props;
  // iOS reports only a change, so its picker needs a button to accept the first value.
  const [draft, setDraft] = useState<Date | null>(null);
  const is24Hour = useStoreState((state) => state.uses24HourClock);
  const isTime = mode === "time";
  // A draft from a browser, by way of a backup, can hold a mistyped value.
  const value = (isTime ? isTimeOfDay : isDay)(props.value) ? props.value : "";
  const valueText = value && (isTime ? clockText(value, is24Hour) : dayText(value));
  const shown = valueText || t(isTime ? "common.pickTime" : "common.pickDate");
  const maximumDate = lastDay ? new Date(instantOf({ day: lastDay, time: "23:59" })) : undefined;

  function accept(date: Date): void {
    setDraft(null);
    onChange(isTime ? timeOf(date.getTime()) : dayOf(date));
  }

  function open(): void {
    const date = dateOf(value, isTime);
    if (Platform.OS === "ios") setDraft(date);
    else
      DateTimePickerAndroid.open({
        value: date,
        mode,
        is24Hour,
        maximumDate,
        onValueChange: (_, picked) => accept(picked),
      });
  }

  return (
    <>
      <Touchable
        onPress={open}
        aria-label={joinWithDot(label, shown)}
        testID={testID}
        style={[fieldStyles.box, layout.row]}
      >
        <AppText fills color={value ? "text" : "quiet"}>
          {shown}
        </AppText>
        <Icon name={isTime ? "clock" : "calendar"} />
      </Touchable>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={
            <ActionButton
              kind="main"
              label={t(isTime ? "common.useTime" : "common.useDate")}
              onPress={() => accept(draft)}
              testID="confirm"
            />
          }
        >
          <DateTimePicker
            value={draft}
            mode={mode}
            display={isTime ? "spinner" : "inline"}
            maximumDate={maximumDate}
            themeVariant="dark"
            accentColor={palette.accent}
            onValueChange={(_, picked) => setDraft(picked)}
            testID="date-picker"
          />
        </Sheet>
      )}
    </>
  );
}
