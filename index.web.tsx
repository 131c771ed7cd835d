// First, so that the fonts arrive while the rest starts up.
import "@/features/shell/useFontsSettled";

// expo-router's own entry would also load a manager for the document's head, which is not used
// here, and cut the first render into slices, with nothing on screen yet to keep responsive.
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { ctx } from "expo-router/_ctx";

import { keepKeyboardFocus } from "@/platform/keyboardFocus.web";

keepKeyboardFocus();
registerRootComponent(() => <ExpoRoot context={ctx} />);
