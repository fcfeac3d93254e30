import * as v from 'valibot';
import { TODAY } from '../../../test/builders';
import { createEarlierPermitsSchema, createPermitSchema } from './permitSchemas';

function getErrors(schema, values) {
  return v.flatten(v.safeParse(schema, values).issues).nested;
}

test('a current permit without dates starts today', () => {
  const values = { type: 'B', startDate: null, endDate: null };
  expect(v.parse(createPermitSchema([], TODAY), values).startDate).toBe('2027-01-09');
});

test('a permit cannot end before it begins', () => {
  const values = { type: 'B', startDate: '2020-01-01', endDate: '2019-12-31' };
  expect(getErrors(createPermitSchema([], TODAY), values)).toEqual({
    endDate: ['A permit can’t end before it begins.'],
  });
});

test('an earlier permit needs an end date', () => {
  const values = { type: 'L', startDate: '2019-01-01', endDate: null };
  expect(getErrors(createPermitSchema(['2020-01-01'], TODAY), values)).toEqual({
    endDate: ['An earlier permit needs its last day.'],
  });
});

test('two earlier permits cannot start on one day', () => {
  const permit = { type: 'L', startDate: '2019-01-01', endDate: '2019-12-31' };
  expect(
    getErrors(createEarlierPermitsSchema('2020-01-01', TODAY), {
      earlierPermits: [permit, permit],
    }),
  ).toEqual({
    'earlierPermits.1.startDate': ['Another of your permits begins on this day.'],
  });
});
