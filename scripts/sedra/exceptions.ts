import type { Exception } from "./types";

export const EXCEPTIONS: Exception[] = [];
