import type { ReactNode } from "react";

import { Tally } from "./Tally";
import { allKeysText } from "./wording";

import { ActionButton } from "@/components/ui/ActionButton";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { totalOf } from "@/lib/backup/contents";
import { dayText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import type { RestoreResult } from "@/state/backup/restore";

interface Props {
  result: RestoreResult;
  onClose: () => void;
}

/** Why some of the backup was left out, or "" if none was. */
function shortfallText({ endedEarly, oldestMonth, tooLarge }: RestoreResult): string {
  const month = endedEarly && oldestMonth && dayText(`${oldestMonth}-01`, "MMMM yyyy");
  return [
    endedEarly && t(`restore.end.${endedEarly}`),
    month && t("restore.since", { month }),
    tooLarge.length > 0 && t("restore.tooLarge", { what: allKeysText(tooLarge) }),
  ]
    .filter(Boolean)
    .join(" ");
}

export function ResultSheet({ result, onClose }: Props): ReactNode {
  const { added, leftOut, tookSettings } = result;
  const shortfall = shortfallText(result);
  const incomplete = totalOf(added) > 0 || tookSettings ? "partial" : "nothing";
  return (
    <Sheet
      title={t(`restore.${shortfall ? incomplete : "whole"}`)}
      onClose={onClose}
      footer={
        <ActionButton
          kind="main"
          label={t("restore.done")}
          onPress={onClose}
          testID="restore-done"
        />
      }
    >
      <Notice
        kind={shortfall ? "problem" : "success"}
        icon={shortfall ? "alert-circle" : "check"}
        text={shortfall || t("restore.allAdded")}
        testID="restore-notice"
      />
      <Tally counts={{ added, leftOut }} settings={tookSettings ? "taken" : "kept"} />
    </Sheet>
  );
}
