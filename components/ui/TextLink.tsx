import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "onPress" | "aria-label" | "testID"> {
  label: string;
}

/** A side matter, as words in the accent colour. */
export function TextLink({ label, ...touchable }: Props): ReactNode {
  return (
    <Touchable {...touchable} style={{ alignItems: "flex-end", maxWidth: "100%" }}>
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}
