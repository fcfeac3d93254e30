import { shuffleOptions } from './shuffleOptions';

test('the random numbers decide the order', () => {
  const randomNumbers = [0.5, 0.9, 0.1];
  expect(shuffleOptions(['a', 'b', 'c'], () => randomNumbers.shift())).toEqual(['c', 'a', 'b']);
});
