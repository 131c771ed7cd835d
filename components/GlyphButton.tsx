import type { ReactNode } from "react";

import { Glyph, type GlyphName } from "./Glyph";
import { Tap, type TapProps } from "./Tap";

interface Props extends Pick<TapProps, "onPress" | "disabled" | "repeats" | "testID"> {
  icon: GlyphName;
  label: string;
}

export function GlyphButton({ icon, label, ...tap }: Props): ReactNode {
  return (
    <Tap
      {...tap}
      aria-label={label}
      style={{ alignItems: "center", opacity: tap.disabled ? 0.3 : 1 }}
    >
      <Glyph name={icon} size={20} />
    </Tap>
  );
}
