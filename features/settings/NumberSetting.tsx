import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import * as v from "valibot";

import { Labelled } from "@/components/forms/Labelled";
import { TextBox } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { IconAction } from "@/components/ui/IconAction";
import { layout } from "@/components/ui/layout";
import { useScreenEvent } from "@/components/ui/useScreenEvent";
import { gaps } from "@/constants/theme";
import type { Form } from "@/lib/forms/fields";
import { t } from "@/locales/i18n";

interface Props<Value> {
  label: string;
  hint: string;
  form: Form<string, Value>;
  value: Value;
  /** Where each button leads. Without a value it is disabled. */
  lower: Value | undefined;
  higher: Value | undefined;
  onChange: (value: Value) => void;
  testID: string;
}

/** A number that can be stepped or typed. */
export function NumberSetting<Value extends number | null>(props: Props<Value>): ReactNode {
  const { label, hint, form, value, lower, higher, onChange, testID } = props;
  const [typing, setTyping] = useState<{ text: string; before: Value } | null>(null);
  const read = (text: string): v.SafeParseResult<typeof form> =>
    v.safeParse(form, text, { abortPipeEarly: true });
  const error = typing ? read(typing.text).issues?.[0].message : undefined;
  useScreenEvent("blur", () => setTyping(null));

  /** Saves as it is typed. "25" passes through "2", so a wrong number puts the old one back. */
  function type(text: string): void {
    const before = typing ? typing.before : value;
    const result = read(text);
    setTyping({ text, before });
    onChange(result.success ? result.output : before);
  }

  const stepper = (direction: "down" | "up", to: Value | undefined): ReactNode => (
    <IconAction
      icon={direction === "up" ? "plus" : "minus"}
      label={t(`settings.${direction}`, { name: label })}
      repeats
      disabled={to === undefined}
      onPress={() => {
        setTyping(null);
        if (to !== undefined) onChange(to);
      }}
      testID={`${testID}-${direction}`}
    />
  );

  return (
    <Labelled error={error} hint={hint}>
      <View style={[layout.wrap, styles.row]}>
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
        <View style={[layout.row, layout.tightStack]}>
          {stepper("down", lower)}
          <TextBox
            label={label}
            value={typing?.text ?? String(value ?? "")}
            placeholder="–"
            error={error}
            onChangeText={type}
            onBlur={() => error ?? setTyping(null)}
            inputMode="numeric"
            selectTextOnFocus
            testID={testID}
            style={styles.box}
          />
          {stepper("up", higher)}
        </View>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center" },
  label: { flexGrow: 1, flexBasis: 100 },
  box: { width: 60, minHeight: 44, paddingHorizontal: gaps.xs, textAlign: "center" },
});
