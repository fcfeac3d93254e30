import { buildProgress, getIds, SAMPLE_BANK } from '../../../test/practiceBuilders';
import { applyAnswer, getDeckChange, listMistakes } from './progress';

function applyResults(results) {
  return results.reduce((entry, isCorrect) => applyAnswer(entry, { isCorrect }), undefined);
}

test.each([
  [[true], null],
  [[true, false], 'added'],
  [[false, true], 'advanced'],
  [[false, true, true], 'cleared'],
  [[false, true, false], 'reset'],
  [[false, true, false, true], 'advanced'],
  [[false, true, true, true], null],
  [[false, true, true, false], 'added'],
])('the deck change after the results %j is %s', (results, expected) => {
  expect(getDeckChange(applyResults(results.slice(0, -1)), applyResults(results))).toBe(expected);
});

test('the deck lists the least recently answered question first', () => {
  const progress = buildProgress({
    wrongIds: ['history-1', 'society-1'],
    correctIds: ['history-1'],
  });
  expect(getIds(listMistakes(SAMPLE_BANK, progress))).toEqual(['society-1', 'history-1']);
});

test('the deck ignores an id that is not in the bank', () => {
  expect(listMistakes(SAMPLE_BANK, buildProgress({ wrongIds: ['removed'] }))).toEqual([]);
});
