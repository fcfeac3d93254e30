import type { AnswerOption } from './question';

/** `getRandom` returns a number from 0 to below 1, as `Math.random` does. */
export function shuffleOptions(
  options: readonly AnswerOption[],
  getRandom: () => number,
): AnswerOption[] {
  return options
    .map((option) => ({ option, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ option }) => option);
}
