import { buildPermit } from '../../../test/builders';
import { getPermitRenewal } from './permitRenewal';

const bPermit = buildPermit('B', '2020-03-01', { endDate: '2027-04-19' });

test('the window opens three months and closes 14 days before the end', () => {
  expect(getPermitRenewal([bPermit], '2027-01-09').window).toEqual({
    openingDate: '2027-01-19',
    deadline: '2027-04-05',
  });
});

test.each([
  ['2027-01-18', 'beforeWindow'],
  ['2027-01-19', 'windowOpen'],
  ['2027-04-05', 'windowOpen'],
  ['2027-04-06', 'deadlinePassed'],
  ['2027-04-19', 'deadlinePassed'],
  ['2027-04-20', 'expired'],
])('on %s the state is %s', (today, expectedState) => {
  expect(getPermitRenewal([bPermit], today).state).toBe(expectedState);
});

test('a filed renewal outranks expiry', () => {
  expect(getPermitRenewal([{ ...bPermit, isRenewalFiled: true }], '2027-05-01').state).toBe(
    'renewalFiled',
  );
});

test('a permit that an entered permit follows needs no renewal', () => {
  expect(getPermitRenewal([bPermit, buildPermit('C', '2027-04-20')], '2027-02-01')).toBeNull();
});

test('an L permit has no extension window', () => {
  expect(getPermitRenewal([{ ...bPermit, type: 'L' }], '2027-02-01').window).toBeNull();
});
