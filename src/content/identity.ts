/** Qanyo, "reed pen". */
export const SYRIAC_APP_NAME = "ܩܰܢܝܳܐ";
