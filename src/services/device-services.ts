import AsyncStorage from "@react-native-async-storage/async-storage";
import { deviceConnectivity } from "./device-connectivity";
import { deviceLexiconOpener } from "./device-lexicon-opener";
import type { Services } from "./services";

export const deviceServices: Services = {
  connectivity: deviceConnectivity,
  lexiconOpener: deviceLexiconOpener,
  setInputSelection: (input, start, end) => input.setSelection(start, end),
  storage: AsyncStorage,
};
