import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "./services";

export const deviceServices: Services = {
  setInputSelection: (input, start, end) => input.setSelection(start, end),
  storage: AsyncStorage,
};
