import { deviceServices } from "@/services/device-services";
import type { Services } from "@/services/services";

/** The device services, with stand-ins for what a browser lacks. */
export const browserServices: Services = {
  ...deviceServices,
  setInputSelection: (input, start, end) =>
    (input as unknown as HTMLTextAreaElement).setSelectionRange(start, end),
};
