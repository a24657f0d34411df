import { z } from "zod";
import { createListFormat } from "./list-format";
import { createObjectFormat } from "./object-format";
import { parseStoredText } from "./stored-format";

const recordSchema = z.object({ id: z.string(), count: z.number() });
const defaultRecord = { id: "default", count: 0 };
const listFormat = createListFormat(recordSchema, ({ id }) => id, [
  defaultRecord,
]);
const objectFormat = createObjectFormat(recordSchema, defaultRecord);

it("reads a missing key as the complete default", () => {
  expect(parseStoredText(null, objectFormat)).toEqual({
    value: { id: "default", count: 0 },
    isComplete: true,
  });
});

it.each([
  ["truncated JSON", '{"version":1,"data":['],
  ["a newer format version", '{"version":2,"data":[]}'],
  ["data of another type", '{"version":1,"data":7}'],
  ["a value without an envelope", "null"],
])("reads %s as the incomplete default", (_description, storedText) => {
  expect(parseStoredText(storedText, listFormat)).toEqual({
    value: [{ id: "default", count: 0 }],
    isComplete: false,
  });
});

it("keeps the siblings of an invalid record", () => {
  const storedText = '{"version":1,"data":[{"id":"a"},{"id":"b","count":2}]}';

  expect(parseStoredText(storedText, listFormat)).toEqual({
    value: [{ id: "b", count: 2 }],
    isComplete: false,
  });
});

it("keeps the siblings of an invalid field", () => {
  const storedText = '{"version":1,"data":{"id":5,"count":2}}';

  expect(parseStoredText(storedText, objectFormat)).toEqual({
    value: { id: "default", count: 2 },
    isComplete: false,
  });
});

it("merges a changed record over the stored record with its key", () => {
  const storedRecords = [
    { id: "a", count: 1 },
    { id: "b", count: 1 },
  ];

  const records = listFormat.mergeValues(storedRecords, [
    { id: "b", count: 2 },
  ]);

  expect(records).toEqual([
    { id: "a", count: 1 },
    { id: "b", count: 2 },
  ]);
});

it("does not merge an unchanged default record over a stored record", () => {
  const records = listFormat.mergeValues(
    [{ id: "default", count: 9 }],
    [defaultRecord]
  );

  expect(records).toEqual([{ id: "default", count: 9 }]);
});

it("merges only the changed fields over a stored object", () => {
  const value = objectFormat.mergeValues(
    { id: "stored", count: 1 },
    { id: "default", count: 2 }
  );

  expect(value).toEqual({ id: "stored", count: 2 });
});
