import residenceCases from '../../../test/fixtures/residenceCases.json';
import { calculateResidence } from './calculateResidence';

test.each(residenceCases)('$name', ({ history, today, expected }) => {
  expect(calculateResidence(history, today)).toEqual(expected);
});
