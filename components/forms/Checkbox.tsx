import type { ReactNode } from "react";

import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Touchable } from "../ui/Touchable";

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

export function Checkbox({ label, value, onChange, testID }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      testID={testID}
      style={[layout.row, { justifyContent: "flex-start", maxWidth: "100%" }]}
    >
      <Icon name={value ? "check-square" : "square"} color={value ? "accent" : "quiet"} size={22} />
      <AppText>{label}</AppText>
    </Touchable>
  );
}
