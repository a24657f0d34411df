export const WORD_PLACEHOLDER = "{word}";

const AUTHORITY_PATTERN = /^https:\/\/([^/?#\\]*)/i;
const HOST_AND_PORT_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N}._-]*(:\d+)?$/u;

export function isHttpsUrl(url: string): boolean {
  return AUTHORITY_PATTERN.test(url);
}

/** The host and port of an https `urlTemplate`, or "" if it has none. */
export function getHost(urlTemplate: string): string {
  const authority = AUTHORITY_PATTERN.exec(urlTemplate)?.[1] ?? "";
  return authority.slice(authority.lastIndexOf("@") + 1);
}

export function hasValidHost(urlTemplate: string): boolean {
  return HOST_AND_PORT_PATTERN.test(
    getHost(urlTemplate).replace(`${WORD_PLACEHOLDER}.`, "")
  );
}

export function countPlaceholders(urlTemplate: string): number {
  return urlTemplate.split(WORD_PLACEHOLDER).length - 1;
}
