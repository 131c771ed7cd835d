import { useState } from "react";
import { createStore, useStore } from "zustand";

import { unsavedFields } from "@/lib/drafts";
import { type FieldErrors, type Form, readForm, restorableFields } from "@/lib/forms/fields";
import { byId } from "@/lib/lists";
import type { Draft } from "@/lib/records";
import { t } from "@/locales/i18n";
import { useApp } from "@/state/AppProvider";
import type { CommandError, CommandResult } from "@/state/engine/engine";

/** What the frame around a form needs to know. */
export interface FormStatus {
  /** Why the store refused valid fields. */
  problem?: string;
  /** Whether closing would lose something that was entered. */
  isDirty: boolean;
  /** It opened with what was typed into it before and never saved. */
  isRestored: boolean;
  /** Forgets the draft. */
  discard: () => void;
}

export interface FormState<Typed, Fields> extends FormStatus {
  typed: Typed;
  /** What would be saved, or null while anything is wrong. */
  fields: Fields | null;
  /** Empty until the first attempt to save, so that nobody is scolded mid-word. */
  errors: FieldErrors<Typed>;
  change: (changes: Partial<Typed>) => void;
  set: <Name extends keyof Typed>(name: Name) => (value: Typed[Name]) => void;
  /** The props that tie a text field to its entry. */
  text: (name: keyof Typed) => {
    value: string;
    onChangeText: (text: string) => void;
    error?: string;
  };
  /** Gives what `save` gave, or null if nothing was saved. */
  submit: <Done extends object>(save: (fields: Fields) => Done | CommandError) => Done | null;
  /** Starts again from these values, as after "Save and add another". */
  reset: (typed: Typed) => void;
}

interface Progress<Typed> {
  initial: Typed;
  typed: Typed;
  isRestored: boolean;
  wasTried: boolean;
  error: CommandResult;
}

const failedSubmits = createStore(() => 0);

/** Rises with every Save that a form turns down, so that its message can be shown again. */
export const useFailedSubmits = (): number => useStore(failedSubmits);

type Entries = Draft["fields"];

function begin<Typed>(
  initial: Typed,
  restored?: Partial<Typed> | null,
  fixed?: Partial<Typed>,
): Progress<Typed> {
  const typed = { ...initial, ...restored, ...fixed };
  return { initial, typed, isRestored: !!restored, wasTried: false, error: null };
}

const changedFields = (typed: Entries, initial: Entries): Entries =>
  Object.fromEntries(Object.entries(typed).filter(([name, value]) => value !== initial[name]));

/** A required field that was emptied holds nothing that could have been saved. */
const holdsSomething = (changed: Entries, errors: object): boolean =>
  Object.entries(changed).some(([name, value]) => String(value).trim() !== "" || !(name in errors));

/**
 * With a `draftId`, every change is stored until it is saved or discarded, so that it outlives a
 * kill, a reload or a browser's Back. Give the component a new `key` when the id changes.
 * The draft of a new record keeps every field, since its defaults may differ next time, but it
 * yields to what the screen that opened the form has `fixed`.
 */
export function useForm<Typed extends Draft["fields"], Fields>(
  form: Form<Typed, Fields>,
  first: Typed,
  draftId?: string,
  { isNew, fixed }: { isNew?: boolean; fixed?: Partial<Typed> } = {},
): FormState<Typed, Fields> {
  const { store, commands } = useApp();
  const [progress, setProgress] = useState(() => {
    const unsaved = unsavedFields(byId(store.getState().data.drafts, draftId ?? null), first);
    return begin(first, unsaved && restorableFields(form, first, unsaved), fixed);
  });
  const { initial, typed, isRestored, wasTried, error } = progress;
  const { fields, errors: found } = readForm(form, typed);
  const errors: FieldErrors<Typed> = wasTried ? found : {};

  function keepDraft(entries: Entries | null): void {
    if (draftId) commands.saveDraft(draftId, entries, isNew ? undefined : initial);
  }

  function change(changes: Partial<Typed>): void {
    setProgress((last) => ({ ...last, typed: { ...last.typed, ...changes } }));
    const next = { ...typed, ...changes };
    const changed = changedFields(next, initial);
    const isDirty = holdsSomething(changed, readForm(form, next).errors);
    keepDraft(isDirty ? (isNew ? next : changed) : null);
  }

  const set =
    (name: keyof Typed) =>
    (value: unknown): void =>
      change({ [name]: value } as Partial<Typed>);

  return {
    typed,
    fields,
    errors,
    isRestored,
    problem: error ? t(`refusal.${error}`) : undefined,
    isDirty: holdsSomething(changedFields(typed, initial), found),
    change,
    set,
    text: (name) => ({ value: String(typed[name]), onChangeText: set(name), error: errors[name] }),
    discard: () => keepDraft(null),
    reset: (next) => setProgress(begin(next)),
    submit(save) {
      const result = fields ? save(fields) : null;
      const [done, refusal] = typeof result === "string" ? [null, result] : [result, null];
      setProgress((last) => ({ ...last, wasTried: !done, error: refusal }));
      if (done) keepDraft(null);
      else failedSubmits.setState((count) => count + 1);
      return done;
    },
  };
}
