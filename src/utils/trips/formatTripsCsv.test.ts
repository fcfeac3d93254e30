import { buildTrip } from '../../../test/builders';
import { formatTripsCsv } from './formatTripsCsv';

test.each(['=1+1', '+41', '-Rome', '@home'])('the destination %s stays text', (destination) => {
  expect(formatTripsCsv([buildTrip('2024-01-05', '2024-01-09', { destination })])).toContain(
    `2024-01-05,2024-01-09,"'${destination}",visit,`,
  );
});

test('the kind and an open end have their own columns', () => {
  expect(formatTripsCsv([buildTrip('2027-01-05', null, { kind: 'workOrStudy' })])).toBe(
    '\ufeffStart,End,Destination,Passweg reason,Passweg still away\r\n2027-01-05,,Canada,workOrStudy,yes\r\n',
  );
});
