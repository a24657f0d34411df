import type { ZodType } from "zod";
import type { StoredFormat } from "./stored-format";

/** One object, in which an invalid or missing field takes its default alone. */
export function createObjectFormat<T extends object>(
  schema: ZodType<T>,
  defaultValue: T
): StoredFormat<T> {
  const fieldNames = Object.keys(defaultValue) as (keyof T)[];

  return {
    defaultValue,

    parseData(data) {
      const storedFields: Partial<T> =
        typeof data === "object" ? { ...data } : {};
      let value = defaultValue;
      let isComplete = true;
      for (const fieldName of fieldNames) {
        const result = schema.safeParse({
          ...value,
          [fieldName]: storedFields[fieldName],
        });
        if (result.success) {
          value = result.data;
        } else {
          isComplete = false;
        }
      }
      return { value, isComplete };
    },

    mergeValues(storedValue, currentValue) {
      const mergedValue = { ...storedValue };
      for (const fieldName of fieldNames) {
        if (currentValue[fieldName] !== defaultValue[fieldName]) {
          mergedValue[fieldName] = currentValue[fieldName];
        }
      }
      return mergedValue;
    },
  };
}
