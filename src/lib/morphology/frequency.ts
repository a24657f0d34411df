/**
 * A writer's estimate of how often a reader meets a word, used only to order
 * readings. Each band is about three times as frequent as the one below it:
 * 1 is an ordinary word ("door"), 3 a common one ("day"), and 5 is on every
 * page ("from"). An entry without a band is rarer than band 1.
 */
export type FrequencyBand = 1 | 2 | 3 | 4 | 5;
