import { readFileSync } from "node:fs";
import { TextDecoder } from "node:util";

const FONT_PATHS = {
  serto: "assets/fonts/NotoSansSyriacWestern-Regular.ttf",
  estrangela:
    "node_modules/@expo-google-fonts/noto-sans-syriac/400Regular/NotoSansSyriac_400Regular.ttf",
};

export function readBundledFont(scriptStyle) {
  // fontkit needs an ASCII decoder as it loads, and the TextDecoder that Expo installs has none.
  globalThis.TextDecoder = TextDecoder;
  return require("fontkit").create(readFileSync(FONT_PATHS[scriptStyle]));
}
