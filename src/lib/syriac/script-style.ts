export const SCRIPT_STYLES = ["serto", "estrangela"] as const;

export type ScriptStyle = (typeof SCRIPT_STYLES)[number];
