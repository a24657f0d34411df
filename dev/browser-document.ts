import { i18n } from "@lingui/core";

// A phone swaps `left` and `right` text alignment in a right-to-left layout, draws no
// focus outline or resize handle on a text input, and keeps the layout of a covered screen.
const PHONE_STYLES = `
[dir="ltr"] { --start-edge: left; --end-edge: right; }
[dir="rtl"] { --start-edge: right; --end-edge: left; }
div.text-left, h1.text-left { text-align: var(--start-edge); }
div.text-right, h1.text-right { text-align: var(--end-edge); }
input:focus, textarea:focus { outline: none; }
textarea { resize: none; }
[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
`;

export function adaptBrowserDocument(): void {
  const styleElement = document.createElement("style");
  styleElement.textContent = PHONE_STYLES;
  document.head.append(styleElement);
  // On a phone, a touch on a key does not take the focus from the text input.
  document.addEventListener("mousedown", (event) => {
    if ((event.target as Element).closest('[data-testid="syriac-keyboard"]')) {
      event.preventDefault();
    }
  });

  i18n.on("change", () => {
    document.documentElement.lang = i18n.locale;
  });
}
