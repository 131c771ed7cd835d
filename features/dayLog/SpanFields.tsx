import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DateBox } from "@/components/forms/DateBox";
import { Labelled } from "@/components/forms/Labelled";
import { TextField } from "@/components/forms/TextField";
import type { FormState } from "@/components/forms/useForm";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { gaps } from "@/constants/theme";
import { overlapping, startOfMissedBlock } from "@/lib/blockSpan";
import { type Day, type LocalTime, workdayOf } from "@/lib/calendar";
import { type BlockFields, blockMinutes, type TypedBlock } from "@/lib/forms/block";
import { readForm } from "@/lib/forms/fields";
import { type Block, LIMITS } from "@/lib/records";
import { dayText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useApp, useCalendarDay, useClockText, useData } from "@/state/AppProvider";

interface Props {
  form: FormState<TypedBlock, BlockFields>;
  block: Block | undefined;
  day: Day;
  now: number;
}

/** What is allowed, but may not be what the user expects. */
function SpanRemarks({
  fields,
  block,
  now,
}: Pick<Props, "block" | "now"> & { fields: BlockFields }): ReactNode {
  const clockText = useClockText();
  const overlapTime = useData((data) => overlapping(data, fields, now, block)?.time);
  const workday = useData((data) => workdayOf(fields, data.settings));
  const remarks = [
    overlapTime && t("block.overlaps", { time: clockText(overlapTime) }),
    workday !== fields.day && t("block.countsFor", { day: dayText(workday, "EEEE") }),
  ].filter(Boolean);
  if (remarks.length === 0) return null;
  return (
    <AppText variant="small" color="caution" testID="block-remarks">
      {remarks.join(" ")}
    </AppText>
  );
}

/** When a block started, and how long it was. */
export function SpanFields({ form, block, day, now }: Props): ReactNode {
  const { store } = useApp();
  const { typed, errors, fields } = form;
  // Until its start is set, a new block keeps ending now, whatever its length.
  const [endsNow, setEndsNow] = useState(!block && !form.isRestored);

  function changeStart(start: Partial<LocalTime>): void {
    setEndsNow(false);
    form.change(start);
  }

  function changeMinutes(text: string): void {
    const minutes = endsNow && readForm(blockMinutes(), text).fields;
    const { settings } = store.getState().data;
    form.change({ minutes: text, ...(minutes && startOfMissedBlock(day, minutes, now, settings)) });
  }

  return (
    <>
      <Labelled label={t("block.date")} error={errors.day}>
        <DateBox
          label={t("block.date")}
          value={typed.day}
          lastDay={useCalendarDay()}
          onChange={(value) => changeStart({ day: value })}
          testID="block-date"
        />
      </Labelled>
      <View style={[layout.wrap, styles.pair]}>
        <View style={styles.half}>
          <Labelled label={t("block.time")} error={errors.time}>
            <DateBox
              mode="time"
              label={t("block.time")}
              value={typed.time}
              onChange={(time) => changeStart({ time })}
              testID="block-time"
            />
          </Labelled>
        </View>
        <View style={styles.half}>
          <TextField
            {...form.text("minutes")}
            onChangeText={changeMinutes}
            label={t("block.minutes")}
            hint={t("common.range", LIMITS.blockMin)}
            inputMode="numeric"
            savesOnEnter
            testID="block-minutes"
          />
        </View>
      </View>
      {fields && <SpanRemarks fields={fields} block={block} now={now} />}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { rowGap: gaps.smd },
  half: { flexGrow: 1, flexBasis: 140 },
});
