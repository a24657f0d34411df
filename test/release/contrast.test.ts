import { readFileSync } from "node:fs";

const stylesheet = readFileSync(`${__dirname}/../../src/global.css`, "utf8");

const BACKGROUNDS_BY_TEXT_TOKEN = {
  foreground: [
    "background",
    "card",
    "muted",
    "key",
    "function-key",
    "primary-tint",
    "success-tint",
    "destructive-tint",
  ],
  "muted-foreground": [
    "background",
    "card",
    "muted",
    "border",
    "key",
    "primary-tint",
  ],
  primary: ["background", "card", "muted", "key", "primary-tint"],
  background: ["foreground"],
  "primary-foreground": ["primary", "destructive"],
  success: ["background", "card", "muted", "success-tint"],
  destructive: ["background", "card", "muted", "destructive-tint"],
};

/** The relative luminance of a token, as WCAG 2 defines it. */
function getLuminance(theme, token) {
  const themeText = stylesheet.slice(stylesheet.indexOf(`@variant ${theme}`));
  const [red, green, blue] = themeText
    .match(new RegExp(`--color-${token}: #(..)(..)(..);`))
    .slice(1)
    .map((hexByte) => Number.parseInt(hexByte, 16) / 255)
    .map((channel) =>
      channel <= 0.040_45 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const tokenPairs = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(
  ([textToken, backgroundTokens]) =>
    backgroundTokens.map((backgroundToken) => [textToken, backgroundToken])
);

it.each([
  "light",
  "dark",
])("gives all %s text a contrast of at least 4.5:1", (theme) => {
  const failingPairs = tokenPairs.filter((tokens) => {
    const luminances = tokens.map((token) => getLuminance(theme, token) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });

  expect(failingPairs).toEqual([]);
});
