import { configure, refresh } from "@react-native-community/netinfo";
import type { Connectivity } from "./connectivity";

// By default NetInfo polls a Google URL on iOS. This must precede its first use.
configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  async checkIsOffline() {
    try {
      return (await refresh()).type === "none";
    } catch {
      // The page reports its own network error if the device is offline.
      return false;
    }
  },
};
