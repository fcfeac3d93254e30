import { toClockTime, toLocalInstant } from './clockTime';
import { toLocalDate } from './localDate';

// The dates on which DST starts in Los Angeles, Zurich and Auckland.
test.each(['2027-03-14', '2027-03-28', '2027-09-26'])('09:05 on %s is local time', (date) => {
  const instant = toLocalInstant(date, '09:05');
  expect([toLocalDate(instant), toClockTime(instant)]).toEqual([date, '09:05']);
});
