import { getFormattingTag, type Locale } from "./locale";

const NO_BREAK_SPACE = "\u00A0";

const FORMAT_OPTIONS = {
  time: { hour: "numeric", minute: "2-digit" },
  monthDay: { month: "short", day: "numeric" },
  fullDate: { month: "short", day: "numeric", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a formatter is slow on Hermes, and lists format one date per row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function selectFormatName(date: Date, now: Date): keyof typeof FORMAT_OPTIONS {
  if (date.toDateString() === now.toDateString()) {
    return "time";
  }
  return date.getFullYear() === now.getFullYear() ? "monthDay" : "fullDate";
}

/** Formats an ISO `timestamp` as a time for today, and as a date otherwise. */
export function formatTimestamp(
  timestamp: string,
  now: Date,
  locale: Locale
): string {
  const date = new Date(timestamp);
  const formatName = selectFormatName(date, now);
  const cacheKey = `${locale}:${formatName}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(
      getFormattingTag(locale),
      FORMAT_OPTIONS[formatName]
    );
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(date).replaceAll(" ", NO_BREAK_SPACE);
}
