/** An in-memory KeyValueStorage whose reads and writes can be set to fail per key. */
export function createMemoryStorage(collections = {}) {
  const items = new Map(
    Object.entries(collections).map(([name, data]) => [
      `qanyo.${name}`,
      JSON.stringify({ version: 1, data }),
    ])
  );

  const storage = {
    items,
    shouldFailRead: (_key) => false,
    shouldFailWrite: (_key) => false,

    getItem(key) {
      return storage.shouldFailRead(key)
        ? Promise.reject(new Error(`Injected read failure for key ${key}`))
        : Promise.resolve(items.get(key) ?? null);
    },

    setItem(key, value) {
      if (storage.shouldFailWrite(key)) {
        return Promise.reject(
          new Error(`Injected write failure for key ${key}`)
        );
      }
      items.set(key, value);
      return Promise.resolve();
    },

    removeItem(key) {
      items.delete(key);
      return Promise.resolve();
    },

    /** Returns the stored data of a collection, or undefined if it was never written. */
    readCollection(name) {
      const storedText = items.get(`qanyo.${name}`);
      return storedText && JSON.parse(storedText).data;
    },
  };
  return storage;
}
