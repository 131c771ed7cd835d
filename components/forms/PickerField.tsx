import { type ReactNode, useState } from "react";

import { Labelled } from "./Labelled";
import { fieldStyles } from "./TextField";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Touchable } from "../ui/Touchable";

import { joinWithDot } from "@/lib/wording";

interface Props {
  label: string;
  value: string;
  testID: string;
  /** The sheet that a tap opens. */
  children: (close: () => void) => ReactNode;
}

export function PickerField({ label, value, testID, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <Labelled label={label}>
      <Touchable
        onPress={() => setOpen(true)}
        aria-label={joinWithDot(label, value)}
        testID={testID}
        style={[fieldStyles.box, layout.row]}
      >
        <AppText fills numberOfLines={2}>
          {value}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && children(() => setOpen(false))}
    </Labelled>
  );
}
