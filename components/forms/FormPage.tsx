import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";

import { ErrorLine } from "./Labelled";
import { ActionButton } from "../ui/ActionButton";
import { ConfirmSheet, type Question } from "../ui/ConfirmSheet";
import { layout } from "../ui/layout";
import { useModalLock } from "../ui/ModalLock";
import { goBack, ModalPage } from "../ui/Page";

import { t } from "@/locales/i18n";

interface Props {
  title: string;
  isDirty: boolean;
  problem?: string;
  /** Returns whether it saved, which closes the page. */
  onSave: () => boolean;
  /** A second way to save, beside Save. */
  shortcut?: { label: string; testID: string; onSave: () => boolean };
  deletion?: Question & { onDelete: () => void };
  children: ReactNode;
}

/** A screen that edits one record, and asks before it drops typed text or deletes. */
export function FormPage({
  title,
  isDirty,
  problem,
  onSave,
  shortcut,
  deletion,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const [asking, setAsking] = useState<"discard" | "delete" | null>(null);
  const isFinished = useRef(false);
  useModalLock(true);

  usePreventRemove(isDirty, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else setAsking("discard");
  });

  function finish(): void {
    isFinished.current = true;
    setAsking(null);
    goBack();
  }

  function saveBy(save: () => boolean): void {
    if (!isFinished.current && save()) finish();
  }

  const footer = (
    <>
      <ErrorLine message={problem} />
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

  return (
    <ModalPage title={title} footer={footer}>
      {children}
      {deletion && (
        <ActionButton
          kind="danger"
          icon="trash-2"
          label={t("common.delete")}
          onPress={() => setAsking("delete")}
          testID="delete"
        />
      )}
      {asking === "discard" && (
        <ConfirmSheet
          title={t("discard.title")}
          message={t("discard.message")}
          confirmLabel={t("discard.confirm")}
          cancelLabel={t("discard.keep")}
          onConfirm={finish}
          onCancel={() => setAsking(null)}
        />
      )}
      {asking === "delete" && deletion && (
        <ConfirmSheet
          {...deletion}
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
