import { createMemoryStorage } from "./memory-storage";

export function createFakeServices(collections = {}) {
  return {
    setInputSelection: jest.fn(),
    storage: createMemoryStorage(collections),
  };
}
