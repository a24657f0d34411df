const BEGADKEPATH_PATTERN = /[ܒܓܕܟܦܬ]/g;

/** `dots` holds qushshaya or rukkakha for each begadkepath letter of `text`, in reading order. */
export function insertHardSoftDots(text: string, dots: string[]): string {
  const remainingDots = [...dots];
  return text.replace(
    BEGADKEPATH_PATTERN,
    (letter) => letter + (remainingDots.shift() ?? "")
  );
}
