import { buildDocument, TODAY } from '../../../test/builders';
import { describeExpiry } from './describeExpiry';

test.each([
  ['2027-01-08', 'expired', 'Expired on 8\u00a0Jan\u00a02027'],
  ['2027-01-09', 'expiring', 'Expires today'],
  ['2027-01-10', 'expiring', 'Expires tomorrow'],
  ['2027-02-08', 'expiring', 'Expires in\u00a030\u00a0days'],
  ['2027-02-09', 'valid', 'Valid until 9\u00a0Feb\u00a02027'],
])('a document valid until %s is %s', (expiresOn, status, text) => {
  expect(describeExpiry(buildDocument({ expiresOn }), TODAY)).toEqual({ status, text });
});
