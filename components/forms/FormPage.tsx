import { type Href, router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";

import { ErrorLine, RestoredLine } from "./Labelled";
import { SaveAndClose } from "./TextField";
import type { FormStatus } from "./useForm";
import { ActionButton } from "../ui/ActionButton";
import { DiscardQuestion } from "../ui/ConfirmButtons";
import { ConfirmSheet, type Question } from "../ui/ConfirmSheet";
import { layout } from "../ui/layout";
import { useModalLock } from "../ui/ModalLock";
import { ModalPage } from "../ui/Page";

import { t } from "@/locales/i18n";
import type { Saved } from "@/state/engine/engine";

interface Props {
  title: string;
  form: FormStatus;
  /** The screen that it belongs to, also after a reload. That screen shows what was `saved`. */
  home: (saved?: Saved) => Href;
  /** Returns what it saved, which closes the page. */
  onSave: () => Saved | null;
  /** A second way to save, beside Save. */
  shortcut?: { label: string; testID: string; onSave: () => Saved | null };
  deletion?: Question & { onDelete: () => void; testID?: string };
  children: ReactNode;
}

/** A screen that edits one record, and asks before it drops typed text or deletes. */
export function FormPage(props: Props): ReactNode {
  const { title, form, home, onSave, shortcut, deletion, children } = props;
  const navigation = useNavigation();
  const [asking, setAsking] = useState<"discard" | "delete" | null>(null);
  const isFinished = useRef(false);
  useModalLock(true);

  usePreventRemove(form.isDirty, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else setAsking("discard");
  });

  function finish(saved?: Saved): void {
    isFinished.current = true;
    form.discard();
    setAsking(null);
    router.dismissTo(home(saved));
  }

  function saveBy(save: () => Saved | null): void {
    const saved = !isFinished.current && save();
    if (saved) finish(saved);
  }

  const saveAndClose = (): void => saveBy(onSave);

  const buttons = (
    <>
      <ErrorLine message={form.problem} />
      <View style={layout.row}>
        {shortcut && (
          <ActionButton
            fills
            label={shortcut.label}
            onPress={() => saveBy(shortcut.onSave)}
            testID={shortcut.testID}
          />
        )}
        <ActionButton
          fills
          kind="main"
          label={t("common.save")}
          onPress={saveAndClose}
          testID="save"
        />
      </View>
    </>
  );
  const question = <DiscardQuestion onDiscard={() => finish()} onKeep={() => setAsking(null)} />;

  return (
    <ModalPage
      title={title}
      onClose={() => router.dismissTo(home())}
      footer={asking === "discard" ? question : buttons}
    >
      <RestoredLine form={form} />
      <SaveAndClose value={saveAndClose}>{children}</SaveAndClose>
      {deletion && (
        <ActionButton
          bare
          kind="quiet"
          icon="trash-2"
          label={t("common.delete")}
          onPress={() => setAsking("delete")}
          testID={deletion.testID ?? "delete"}
        />
      )}
      {asking === "delete" && deletion && (
        <ConfirmSheet
          title={deletion.title}
          message={deletion.message}
          confirmLabel={t("common.delete")}
          onConfirm={() => {
            deletion.onDelete();
            finish();
          }}
          onCancel={() => setAsking(null)}
        />
      )}
    </ModalPage>
  );
}
