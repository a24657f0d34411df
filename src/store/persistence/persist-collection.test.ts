import { createStore } from "jotai";
import { z } from "zod";
import { createListFormat } from "@/lib/storage/list-format";
import { createMemoryStorage } from "../../../test/fakes/memory-storage";
import { createCollection } from "./collection";
import { persistCollection } from "./persist-collection";

jest.useFakeTimers();

async function startPersistence(storage, writeDelayMs = 0) {
  const store = createStore();
  const onWriteError = jest.fn();
  const collection = createCollection(
    "words",
    createListFormat(z.string(), String),
    writeDelayMs
  );
  const persisted = await persistCollection(collection, {
    storage,
    store,
    onWriteError,
  });

  async function setWords(words) {
    store.set(collection.valueAtom, words);
    await jest.advanceTimersByTimeAsync(0);
  }

  return { ...persisted, collection, onWriteError, setWords, store };
}

function listBackupTexts(storage) {
  return [...storage.items]
    .filter(([key]) => key.startsWith("qanyo.words.backup."))
    .map(([, text]) => text);
}

it("writes nothing at start-up after reading a corrupt value", async () => {
  const storage = createMemoryStorage();
  storage.items.set("qanyo.words", "{corrupt");

  const { flushChanges } = await startPersistence(storage);
  flushChanges();
  await jest.runAllTimersAsync();

  expect([...storage.items]).toEqual([["qanyo.words", "{corrupt"]]);
});

it("backs up a corrupt value once before overwriting it", async () => {
  const storage = createMemoryStorage();
  storage.items.set("qanyo.words", "{corrupt");
  const { setWords } = await startPersistence(storage);

  await setWords(["a"]);
  await setWords(["a", "b"]);

  expect(listBackupTexts(storage)).toEqual(["{corrupt"]);
});

it("does not overwrite a corrupt value whose backup failed", async () => {
  const storage = createMemoryStorage();
  storage.items.set("qanyo.words", "{corrupt");
  storage.shouldFailWrite = (key) => key.includes(".backup.");
  const { setWords } = await startPersistence(storage);

  await setWords(["a"]);

  expect(storage.items.get("qanyo.words")).toBe("{corrupt");
});

describe("after a failed read", () => {
  async function startWithFailedRead() {
    const storage = createMemoryStorage({ words: ["stored"] });
    storage.shouldFailRead = () => true;
    return { storage, ...(await startPersistence(storage)) };
  }

  it("does not overwrite the value while it stays unreadable", async () => {
    const { setWords, storage } = await startWithFailedRead();

    await setWords(["new"]);

    expect(storage.readCollection("words")).toEqual(["stored"]);
  });

  it("merges the stored records once they are readable", async () => {
    const { setWords, storage } = await startWithFailedRead();
    storage.shouldFailRead = () => false;

    await setWords(["new"]);

    expect(storage.readCollection("words")).toEqual(["stored", "new"]);
  });

  it("does not merge records back into a cleared collection", async () => {
    const { collection, setWords, storage, store } =
      await startWithFailedRead();
    storage.shouldFailRead = () => false;

    store.set(collection.isClearedAtom, true);
    await setWords([]);

    expect(storage.readCollection("words")).toEqual([]);
  });
});

it("reports a failed write", async () => {
  const storage = createMemoryStorage();
  storage.shouldFailWrite = () => true;
  const { onWriteError, setWords } = await startPersistence(storage);

  await setWords(["a"]);

  expect(onWriteError).toHaveBeenCalledTimes(1);
});

it("retries a failed write on flush", async () => {
  const storage = createMemoryStorage();
  storage.shouldFailWrite = () => true;
  const { flushChanges, setWords } = await startPersistence(storage);
  await setWords(["a"]);

  storage.shouldFailWrite = () => false;
  flushChanges();
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.readCollection("words")).toEqual(["a"]);
});

it("writes the changes within writeDelayMs once, when the delay ends", async () => {
  const storage = createMemoryStorage();
  const setItemSpy = jest.spyOn(storage, "setItem");
  const { setWords } = await startPersistence(storage, 500);

  await setWords(["a"]);
  await jest.advanceTimersByTimeAsync(400);
  await setWords(["a", "b"]);
  await jest.advanceTimersByTimeAsync(100);

  expect(setItemSpy.mock.calls).toEqual([
    ["qanyo.words", '{"version":1,"data":["a","b"]}'],
  ]);
});
