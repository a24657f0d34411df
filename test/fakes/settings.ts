export function createSettings(overrides = {}) {
  return {
    scriptStyle: "serto",
    defaultLayout: "quick",
    showTranslit: true,
    defaultSourceId: "sedra",
    uiLocale: "en",
    ...overrides,
  };
}
