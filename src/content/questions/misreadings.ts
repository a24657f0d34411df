import type { CourseText } from "@/lib/course/course-text";
import type { OptionContent } from "@/lib/course/definitions";

export interface Misreading {
  note: CourseText;
  sound: string;
}

/**
 * Misreads the first confusable item of `sounds`, the second, and both. Each
 * reading of either item then occurs in two of the four options, so comparing
 * the options does not reveal the answer.
 */
export function createMisreadOptions(
  sounds: string[],
  separator: string,
  findMisreading: (sound: string) => Misreading | undefined
): OptionContent[] {
  const [first, second] = sounds.flatMap((sound, index) => {
    const misreading = findMisreading(sound);
    return misreading ? [{ ...misreading, index }] : [];
  });
  if (!(first && second)) {
    throw new Error(
      `sounds ${sounds.join("")} has fewer than 2 confusable items`
    );
  }
  return [[first], [second], [first, second]].map((errors) => ({
    text: sounds
      .map(
        (sound, index) =>
          errors.find((error) => error.index === index)?.sound ?? sound
      )
      .join(separator),
    note: errors.includes(first) ? first.note : second.note,
  }));
}
