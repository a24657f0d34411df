import { screen } from "@testing-library/react-native";
import { serializeStoredValue } from "@/lib/storage/stored-format";
import { COLLECTIONS, loadStore } from "@/store/persistence/load-store";
import { createEntries, createSource } from "../fakes/lookup";
import { createFakeServices } from "../fakes/services";
import { openTab, renderAppWithServices } from "../support/render-app";
import formatVersion1 from "./format-version-1.json";

function createVersion1Services() {
  const services = createFakeServices();
  for (const [storageKey, envelope] of Object.entries(formatVersion1)) {
    services.storage.items.set(storageKey, JSON.stringify(envelope));
  }
  return services;
}

describe("data of format version 1", () => {
  it.each(Object.entries(formatVersion1))("loads %s whole", async (storageKey, {
    data,
  }) => {
    const { valueAtom } = COLLECTIONS.find(
      (collection) => collection.storageKey === storageKey
    );

    const { store } = await loadStore(
      createVersion1Services().storage,
      jest.fn()
    );

    expect(store.get(valueAtom)).toEqual(data);
  });

  it("refers to questions that the course still has", async () => {
    await renderAppWithServices(createVersion1Services());

    await openTab("Drills");

    expect(screen.getByText("Mistakes (1)")).toBeOnTheScreen();
  });
});

describe("a failed read of one key", () => {
  beforeEach(async () => {
    const services = createVersion1Services();
    services.storage.shouldFailRead = (key) => key === "qanyo.entries";
    await renderAppWithServices(services);
  });

  it("shows a message", () => {
    expect(screen.getByText(/saved data couldn't be read/)).toBeOnTheScreen();
  });

  it("leaves the other keys loaded", () => {
    expect(screen.getByDisplayValue("ܫܠܳܡܳܐ ܠܳܟ")).toBeOnTheScreen();
  });
});

const UUID = "7c9e6679-7425-40de-944b-e07fc1f90ae7";

it.each([
  [
    "entries",
    createEntries(5001, { id: UUID, sourceId: UUID, word: "ܐ".repeat(40) }),
  ],
  [
    "sources",
    new Array(100).fill(
      createSource({
        id: UUID,
        name: "語".repeat(40),
        urlTemplate: "語".repeat(2000),
      })
    ),
  ],
  // JSON escapes a control character as six bytes.
  ["draft", { text: "\u0001".repeat(100_000) }],
])("stores the largest allowed %s in under 1.5 MB", (_name, value) => {
  expect(Buffer.byteLength(serializeStoredValue(value))).toBeLessThan(
    1_500_000
  );
});
