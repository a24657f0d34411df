import { type ZodType, z } from "zod";
import type { StoredFormat } from "./stored-format";

/** A list of records, in which an invalid record does not discard its siblings. */
export function createListFormat<T>(
  recordSchema: ZodType<T>,
  getRecordKey: (record: T) => string,
  defaultValue: T[] = []
): StoredFormat<T[]> {
  return {
    defaultValue,

    parseData(data) {
      if (!Array.isArray(data)) {
        return { value: defaultValue, isComplete: false };
      }
      // Start-up validates thousands of records, which takes several times longer uncompiled.
      const compiledSchema = z.compile(recordSchema);
      const records: T[] = [];
      for (const item of data) {
        const result = compiledSchema.safeParse(item);
        if (result.success) {
          records.push(result.data);
        }
      }
      return { value: records, isComplete: records.length === data.length };
    },

    mergeValues(storedRecords, currentRecords) {
      const changedRecords = currentRecords.filter(
        (record) => !defaultValue.includes(record)
      );
      const changedKeys = new Set(changedRecords.map(getRecordKey));
      const unchangedRecords = storedRecords.filter(
        (record) => !changedKeys.has(getRecordKey(record))
      );
      return [...unchangedRecords, ...changedRecords];
    },
  };
}
