import { createElement } from "react";
import { deviceServices } from "@/services/device-services";
import type { Services } from "@/services/services";
import { PreviewLexiconPage } from "./PreviewLexiconPage";

/** The device services, with stand-ins for what a browser lacks. */
export const browserServices: Services = {
  ...deviceServices,
  connectivity: { checkIsOffline: () => Promise.resolve(!navigator.onLine) },
  lexiconOpener: {
    open: (url) => ({
      goBack: () => undefined,
      renderView: (listener) =>
        createElement(PreviewLexiconPage, { ...listener, url }),
    }),
  },
  setInputSelection: (input, start, end) =>
    (input as unknown as HTMLTextAreaElement).setSelectionRange(start, end),
};
