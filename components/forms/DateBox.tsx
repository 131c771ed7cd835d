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
import { dayOf, startOf } from "@/lib/calendar";
import { dayText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";

export interface DateBoxProps {
  label: string;
  /** A day, or "" for none. In a browser it may also be what was typed instead of a day. */
  value: string;
  onChange: (value: string) => void;
  testID: string;
}

export function DateBox({ label, value, onChange, testID }: DateBoxProps): ReactNode {
  // iOS reports only a change of date, so its calendar needs a button to accept the first one.
  const [draft, setDraft] = useState<Date | null>(null);
  const shown = value ? dayText(value) : t("common.pickDate");

  function accept(date: Date): void {
    setDraft(null);
    onChange(dayOf(date));
  }

  function open(): void {
    const date = value ? startOf(value) : new Date();
    if (Platform.OS === "ios") setDraft(date);
    else
      DateTimePickerAndroid.open({
        value: date,
        mode: "date",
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
        <Icon name="calendar" />
      </Touchable>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={
            <ActionButton
              kind="main"
              label={t("common.useDate")}
              onPress={() => accept(draft)}
              testID="confirm"
            />
          }
        >
          <DateTimePicker
            value={draft}
            mode="date"
            display="inline"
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
