import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { LayoutId } from "@/lib/schemas/settings";

export const LAYOUT_NAMES: Record<LayoutId, MessageDescriptor> = {
  quick: msg`Quick`,
  universal: msg`Universal`,
  arabic: msg`Arabic`,
};
