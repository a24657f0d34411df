import { formatTimestamp } from "./format-timestamp";

const now = new Date("2027-01-09T15:00:00");

it("formats a timestamp of the same day as a time", () => {
  expect(formatTimestamp("2027-01-09T09:32:00", now, "en")).toMatch(
    /^9:32\sAM$/
  );
});

it("omits the year within the same year", () => {
  expect(formatTimestamp("2027-01-07T09:32:00", now, "en")).toBe("Jan\u00A07");
});

it("includes the year of an earlier year", () => {
  expect(formatTimestamp("2026-01-09T09:32:00", now, "en")).toBe(
    "Jan\u00A09,\u00A02026"
  );
});

it("uses Western digits in Arabic", () => {
  expect(formatTimestamp("2027-01-07T09:32:00", now, "ar")).toBe(
    "7\u00A0يناير"
  );
});
