// Fails when a message in src/ is missing from a catalog or has no translation.
import { getCatalogs } from "@lingui/cli/api";
import { getConfig } from "@lingui/conf";

async function checkLocales(): Promise<void> {
  const config = getConfig();
  for (const catalog of await getCatalogs(config)) {
    const sourceMessages = await catalog.collect();
    if (!sourceMessages) {
      throw new Error(`Message extraction failed for catalog ${catalog.path}`);
    }
    for (const locale of config.locales) {
      const translations = await catalog.read(locale);
      for (const [id, { message }] of Object.entries(sourceMessages)) {
        if (!translations?.[id]?.translation) {
          console.error(`Locale ${locale} has no translation of "${message}"`);
          process.exitCode = 1;
        }
      }
    }
    console.log(`Checked ${Object.keys(sourceMessages).length} messages`);
  }
}

checkLocales();
