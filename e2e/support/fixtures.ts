import { test as baseTest, expect } from "@playwright/test";

/** Playwright's `test`, failing on any console error, page error or outside request. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on("pageerror", (error) =>
      violations.push(`Page error: ${error.stack}`)
    );
    page.on("console", (message) => {
      if (message.type() === "error") {
        violations.push(`Console error: ${message.text()}`);
      }
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        violations.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      }
    );
    // An unconnected socket keeps Fast Refresh from reloading the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    await runTest(page);

    expect(violations).toEqual([]);
  },
});

/** Opens the preview. `collections` maps a collection name to its initial stored data. */
export async function openApp(page, collections = {}) {
  await page.addInitScript((initialCollections) => {
    if (window !== window.top || localStorage.length > 0) {
      return;
    }
    for (const [name, data] of Object.entries(initialCollections)) {
      localStorage.setItem(
        `qanyo.${name}`,
        JSON.stringify({ version: 1, data })
      );
    }
  }, collections);
  await page.goto("/");
  await page.getByRole("tablist").waitFor();
}
