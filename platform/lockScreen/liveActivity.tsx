// The Live Activity's layout. Babel turns the "widget" function into a string that the app
// extension runs, so it can use its arguments and the globals declared here, and nothing else.
import type * as SwiftUI from "@expo/ui/swift-ui";
import type * as Modifiers from "@expo/ui/swift-ui/modifiers";
import type { LiveActivityComponent } from "expo-widgets";
import type { ReactNode } from "react";

declare const HStack: typeof SwiftUI.HStack;
declare const Image: typeof SwiftUI.Image;
declare const Spacer: typeof SwiftUI.Spacer;
declare const Text: typeof SwiftUI.Text;
declare const VStack: typeof SwiftUI.VStack;
declare const activityBackgroundTint: typeof Modifiers.activityBackgroundTint;
declare const font: typeof Modifiers.font;
declare const foregroundStyle: typeof Modifiers.foregroundStyle;
declare const frame: typeof Modifiers.frame;
declare const lineLimit: typeof Modifiers.lineLimit;
declare const monospacedDigit: typeof Modifiers.monospacedDigit;
declare const multilineTextAlignment: typeof Modifiers.multilineTextAlignment;
declare const padding: typeof Modifiers.padding;

export interface ActivityCard {
  title: string;
  work: string;
  detail: string;
  color: string;
  symbol: SwiftUI.ImageProps["systemName"];
  countdown?: { from: number; to: number };
}

export interface ActivityProps {
  current: ActivityCard;
  /** Shown once the current card's time is up. */
  next: ActivityCard;
  colors: { ground: string; text: string; quiet: string };
}

export const activityLayout: LiveActivityComponent<ActivityProps> = (props, environment) => {
  "widget";
  const card = environment.isStale ? props.next : props.current;

  const line = (text: string, size: number, color: string, lines: number): ReactNode =>
    text === "" ? null : (
      <Text
        modifiers={[font({ size, weight: "medium" }), foregroundStyle(color), lineLimit(lines)]}
      >
        {text}
      </Text>
    );

  // A counting text takes all the width that it is offered, so it gets enough for "2:59:59".
  const countdown = (size: number): ReactNode =>
    card.countdown ? (
      <Text
        timerInterval={{ lower: new Date(card.countdown.from), upper: new Date(card.countdown.to) }}
        countsDown
        modifiers={[
          font({ size, weight: "bold" }),
          monospacedDigit(),
          foregroundStyle(card.color),
          multilineTextAlignment("trailing"),
          frame({ width: size * 4, alignment: "trailing" }),
        ]}
      />
    ) : null;

  const summary = (modifiers: SwiftUI.VStackProps["modifiers"]): ReactNode => (
    <VStack alignment="leading" spacing={4} modifiers={modifiers}>
      <HStack>
        <VStack alignment="leading" spacing={2}>
          {line(card.title, 15, card.color, 1)}
          {line(card.work, 17, props.colors.text, 1)}
        </VStack>
        <Spacer />
        {countdown(32)}
      </HStack>
      {line(card.detail, 13, props.colors.quiet, 2)}
    </VStack>
  );

  const symbol = <Image systemName={card.symbol} color={card.color} size={16} />;
  return {
    banner: summary([padding({ all: 16 }), activityBackgroundTint(props.colors.ground)]),
    expandedBottom: summary([padding({ horizontal: 8 })]),
    compactLeading: symbol,
    compactTrailing: countdown(14),
    minimal: symbol,
  };
};
