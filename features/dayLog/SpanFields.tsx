import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DateBox } from "@/components/forms/DateBox";
import { Labelled } from "@/components/forms/Labelled";
import { PickerField } from "@/components/forms/PickerField";
import { TextField } from "@/components/forms/TextField";
import type { FormState } from "@/components/forms/useForm";
import { layout } from "@/components/ui/layout";
import { gaps } from "@/constants/theme";
import { CadenceList } from "@/features/cadences/CadencePicker";
import type { Slot } from "@/lib/blockSpan";
import { findCadence } from "@/lib/cadences";
import type { LocalTime } from "@/lib/calendar";
import { type BlockFields, blockMinutes, type TypedBlock } from "@/lib/forms/block";
import { readForm } from "@/lib/forms/fields";
import { LIMITS } from "@/lib/records";
import { t } from "@/locales/i18n";
import { useData, useToday } from "@/state/AppProvider";

interface Props {
  form: FormState<TypedBlock, BlockFields>;
  cadenceName: string;
  /** For a new block: where one of so many minutes is free to go. */
  slotFor?: (minutes: number) => Slot;
}

/** When a block started, how long it was, and in which cadence. */
export function SpanFields({ form, cadenceName, slotFor }: Props): ReactNode {
  const { typed, errors } = form;
  // Until its start is set, a new block keeps to a free gap, whatever its length.
  const [isStartSet, setStartSet] = useState(form.isRestored);
  // Until its minutes are typed, they follow its cadence.
  const custom = useData((data) => data.cadences);
  const minutesIn = (id: string): string => String(findCadence(custom, id)?.focusMin);
  const [isLengthSet, setLengthSet] = useState(
    !slotFor || (form.isRestored && typed.minutes !== minutesIn(typed.cadenceId)),
  );

  function changeStart(start: Partial<LocalTime>): void {
    setStartSet(true);
    form.change(start);
  }

  function lasting(text: string): Pick<TypedBlock, "minutes" | "time"> {
    const minutes = !isStartSet && readForm(blockMinutes(), text).fields;
    return { minutes: text, time: (minutes && slotFor?.(minutes).time) || typed.time };
  }

  function changeMinutes(text: string): void {
    setLengthSet(true);
    form.change(lasting(text));
  }

  const changeCadence = (cadenceId: string): void =>
    form.change({ cadenceId, ...(!isLengthSet && lasting(minutesIn(cadenceId))) });

  return (
    <>
      <Labelled label={t("block.date")} error={errors.day}>
        <DateBox
          label={t("block.date")}
          value={typed.day}
          lastDay={useToday()}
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
      <PickerField label={t("common.cadence")} value={cadenceName} testID="block-cadence">
        {(close) => (
          <CadenceList chosenId={typed.cadenceId} onChoose={changeCadence} onClose={close} />
        )}
      </PickerField>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { rowGap: gaps.smd },
  half: { flexGrow: 1, flexBasis: 140 },
});
