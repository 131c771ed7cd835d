import type { ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "onPress" | "disabled" | "repeats" | "testID"> {
  icon: IconName;
  label: string;
}

export function IconAction({ icon, label, ...touchable }: Props): ReactNode {
  return (
    <Touchable
      {...touchable}
      aria-label={label}
      style={{ alignItems: "center", opacity: touchable.disabled ? 0.3 : 1 }}
    >
      <Icon name={icon} size={20} />
    </Touchable>
  );
}
