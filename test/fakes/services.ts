import { createFakeConnectivity } from "./connectivity";
import { createFakeLexiconOpener } from "./lexicon-opener";
import { createMemoryStorage } from "./memory-storage";

export function createFakeServices(collections = {}) {
  return {
    connectivity: createFakeConnectivity(),
    lexiconOpener: createFakeLexiconOpener(),
    setInputSelection: jest.fn(),
    storage: createMemoryStorage(collections),
  };
}
