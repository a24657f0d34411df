import { clampNumber } from "@/lib/numbers";
import type { GrammarProgress } from "@/lib/schemas/grammar-progress";

const SWIPE_THRESHOLD = 0.3;
const VELOCITY_PROJECTION_SECONDS = 0.2;

/** A stored `cardIndex` may be past the end of a deck that has since lost cards. */
export function clampCardIndex(cardIndex: number, cardCount: number): number {
  return clampNumber(cardIndex, 0, cardCount - 1);
}

/**
 * Returns the change of card index at the end of a swipe. `distance` is in
 * card widths and `velocity` in card widths a second, positive toward the next card.
 */
export function getSwipeStep(distance: number, velocity: number): number {
  const projectedDistance = distance + velocity * VELOCITY_PROJECTION_SECONDS;
  const isReversed = Math.sign(projectedDistance) !== Math.sign(distance);
  if (isReversed || Math.abs(projectedDistance) < SWIPE_THRESHOLD) {
    return 0;
  }
  return Math.sign(distance);
}

export function findLastCardIndex(
  progressRecords: GrammarProgress[],
  topicId: string
): number | undefined {
  return progressRecords.find((record) => record.topicId === topicId)
    ?.lastCardIndex;
}

/** Returns `progressRecords` itself if it already holds `progress`. */
export function recordCardRead(
  progressRecords: GrammarProgress[],
  progress: GrammarProgress
): GrammarProgress[] {
  const { topicId, lastCardIndex } = progress;
  if (findLastCardIndex(progressRecords, topicId) === lastCardIndex) {
    return progressRecords;
  }
  return [
    ...progressRecords.filter((record) => record.topicId !== topicId),
    progress,
  ];
}
