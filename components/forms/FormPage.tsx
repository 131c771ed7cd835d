import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";

import { ErrorLine, RestoredLine } from "./Labelled";
import type { FormStatus } from "./useForm";
import { ActionButton } from "../ui/ActionButton";
import { DiscardQuestion } from "../ui/ConfirmButtons";
import { ConfirmSheet, type Question } from "../ui/ConfirmSheet";
import { layout } from "../ui/layout";
import { useModalLock } from "../ui/ModalLock";
import { goBack, ModalPage } from "../ui/Page";

import { t } from "@/locales/i18n";

interface Props {
  title: string;
  form: FormStatus;
  /** Returns whether it saved, which closes the page. */
  onSave: () => boolean;
  /** A second way to save, beside Save. It too returns whether the page should close. */
  shortcut?: { label: string; testID: string; onSave: () => boolean };
  deletion?: Question & { onDelete: () => void; testID?: string };
  /** Gets Save itself, for a field's Enter key. */
  saveRef?: Ref<() => void>;
  children: ReactNode;
}

/** A screen that edits one record, and asks before it drops typed text or deletes. */
export function FormPage(props: Props): ReactNode {
  const { title, form, onSave, shortcut, deletion, saveRef, children } = props;
  const navigation = useNavigation();
  const [asking, setAsking] = useState<"discard" | "delete" | null>(null);
  const isFinished = useRef(false);
  useModalLock(true);

  usePreventRemove(form.isDirty, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else setAsking("discard");
  });

  function finish(): void {
    isFinished.current = true;
    form.discard();
    setAsking(null);
    goBack();
  }

  function saveBy(save: () => boolean): void {
    if (!isFinished.current && save()) finish();
  }

  useImperativeHandle(saveRef, () => () => saveBy(onSave));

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
          onPress={() => saveBy(onSave)}
          testID="save"
        />
      </View>
    </>
  );
  const question = <DiscardQuestion onDiscard={finish} onKeep={() => setAsking(null)} />;

  return (
    <ModalPage title={title} footer={asking === "discard" ? question : buttons}>
      <RestoredLine form={form} />
      {children}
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
