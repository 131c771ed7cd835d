import { useState } from "react";

import { type FieldErrors, type Form, readForm } from "@/lib/forms/fields";
import { t } from "@/locales/i18n";
import type { CommandError } from "@/state/engine/engine";

export interface FormState<Typed, Fields> {
  typed: Typed;
  /** Empty until the first attempt to save, so that nobody is scolded mid-word. */
  errors: FieldErrors<Typed>;
  /** Why the store refused valid fields. */
  problem?: string;
  /** Whether closing would lose something that was entered. */
  isDirty: boolean;
  set: <Name extends keyof Typed>(name: Name) => (value: Typed[Name]) => void;
  /** The props that tie a text field to its entry. */
  text: (name: keyof Typed) => {
    value: string;
    onChangeText: (text: string) => void;
    error?: string;
  };
  submit: (save: (fields: Fields) => CommandError | null) => boolean;
  reset: (typed: Typed) => void;
}

export function useForm<Typed extends object, Fields>(
  form: Form<Typed, Fields>,
  first: Typed,
): FormState<Typed, Fields> {
  const fresh = (
    typed: Typed,
  ): { initial: Typed; typed: Typed; tried: boolean; refusal: CommandError | null } => ({
    initial: typed,
    typed,
    tried: false,
    refusal: null,
  });
  const [{ initial, typed, tried, refusal }, setState] = useState(fresh(first));
  const { fields, errors: found } = readForm(form, typed);
  const errors: FieldErrors<Typed> = tried ? found : {};

  const set =
    (name: keyof Typed) =>
    (value: unknown): void =>
      setState((state) => ({ ...state, typed: { ...state.typed, [name]: value } }));

  return {
    typed,
    errors,
    problem: refusal ? t(`refusal.${refusal}`) : undefined,
    isDirty: (Object.keys(typed) as (keyof Typed)[]).some((name) => {
      // A required field that was emptied holds nothing that could have been saved.
      const isEmptied = String(typed[name]).trim() === "" && name in found;
      return typed[name] !== initial[name] && !isEmptied;
    }),
    set,
    text: (name) => ({ value: String(typed[name]), onChangeText: set(name), error: errors[name] }),
    submit(save) {
      const verdict = fields ? save(fields) : null;
      setState((state) => ({ ...state, tried: true, refusal: verdict }));
      return fields !== null && verdict === null;
    },
    reset: (next) => setState(fresh(next)),
  };
}
