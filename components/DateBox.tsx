import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { layout } from "./layout";
import { Sheet } from "./Sheet";
import { Tap } from "./Tap";
import { fieldStyles } from "./TextField";

import { colors } from "@/constants/theme";
import { dayOf, startOf } from "@/lib/calendar";
import { dayText, dotted } from "@/lib/wording";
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
      <Tap
        onPress={open}
        aria-label={dotted(label, shown)}
        testID={testID}
        style={[fieldStyles.box, layout.row]}
      >
        <AppText fills color={value ? "text" : "quiet"}>
          {shown}
        </AppText>
        <Glyph name="calendar" />
      </Tap>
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
            accentColor={colors.accent}
            onValueChange={(_, picked) => setDraft(picked)}
            testID="date-picker"
          />
        </Sheet>
      )}
    </>
  );
}
