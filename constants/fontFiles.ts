// Each font by its own path: the packages' indexes would bundle them all.
import Feather from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf";
import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { Syne_700Bold } from "@expo-google-fonts/syne/700Bold";

export const FONT_FILES = {
  Syne_700Bold,
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  Feather,
};
