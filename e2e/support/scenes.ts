import { readFileSync } from "node:fs";
import { formatter } from "@lingui/format-po";
import { createSettings } from "../../test/fakes/settings";
import { getControl } from "./controls";
import { openApp, test } from "./fixtures";

const ANIMATION_DURATION_MS = 500;
const VIEWPORTS = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

const VARIANTS = VIEWPORTS.flatMap((viewport) =>
  ["en", "ar"].flatMap((uiLocale) =>
    ["serto", "estrangela"].map((scriptStyle) => ({
      viewport,
      uiLocale,
      scriptStyle,
    }))
  )
);

function createTranslator(uiLocale) {
  const catalog = formatter().parse(
    readFileSync(`src/locales/${uiLocale}.po`, "utf8")
  );
  const entries = Object.values(catalog);
  return (message) =>
    entries.find((entry) => entry.message === message)?.translation || message;
}

/**
 * Runs `runScene` in every size, language and script style. Each call of
 * `captureState(stateName)` writes a light and a dark image to screenshots/.
 * `translateMessage` maps an English interface message to the scene's language.
 * `findControl` matches a whole label, and `pressButton` any part of one, by its English message.
 */
export function defineScene(sceneName, collections, runScene) {
  for (const { viewport, uiLocale, scriptStyle } of VARIANTS) {
    const variantName = `${viewport.width}-${uiLocale}-${scriptStyle}`;

    test(`${sceneName} @${variantName}`, async ({ page, context }) => {
      async function captureState(stateName) {
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        for (const colorScheme of ["dark", "light"]) {
          await page.emulateMedia({ colorScheme });
          await page.locator(`html.${colorScheme}`).waitFor();
          await page.screenshot({
            path: `screenshots/${variantName}-${colorScheme}/${stateName}.png`,
          });
        }
      }

      const { width, height, insets } = viewport;
      const devToolsSession = await context.newCDPSession(page);
      await devToolsSession.send("Emulation.setSafeAreaInsetsOverride", {
        insets,
      });
      await page.setViewportSize({ width, height });
      await openApp(page, {
        ...collections,
        settings: createSettings({
          ...collections.settings,
          uiLocale,
          scriptStyle,
        }),
      });
      const translateMessage = createTranslator(uiLocale);
      await runScene({
        page,
        captureState,
        findControl: (role, message) =>
          getControl(page, role, translateMessage(message)),
        pressButton: (message) =>
          page.getByRole("button", { name: translateMessage(message) }).click(),
        translateMessage,
        uiLocale,
      });
    });
  }
}
