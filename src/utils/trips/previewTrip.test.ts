import { buildLetter, buildPermit, buildProfile, buildTrip, TODAY } from '../../../test/builders';
import { previewTrip } from './previewTrip';

function previewDraft(draft, profileOverrides = {}) {
  return previewTrip(draft, buildProfile(profileOverrides), 'ordinary', TODAY);
}

describe('effect', () => {
  test('a planned trip moves the projection and not the totals', () => {
    expect(previewDraft(buildTrip('2027-06-01', '2027-06-20')).effect).toEqual({
      before: { countedDays: 1461, recentDays: 1461, projectedCompletionDate: '2033-01-06' },
      after: { countedDays: 1461, recentDays: 1461, projectedCompletionDate: '2033-01-26' },
    });
  });

  test('the projection without the draft includes other planned trips', () => {
    const preview = previewDraft(buildTrip('2027-06-01', '2027-06-20'), {
      trips: [buildTrip('2027-03-01', '2027-03-10')],
    });
    expect(preview.effect.before.projectedCompletionDate).toBe('2033-01-16');
  });

  test('the simplified route is projected to its five years', () => {
    const preview = previewTrip(
      buildTrip('2027-06-01', '2027-06-20'),
      buildProfile(),
      'simplified',
      TODAY,
    );
    expect(preview.effect.after.projectedCompletionDate).toBe('2028-01-29');
  });

  test('there is no effect without an arrival date', () => {
    const preview = previewDraft(buildTrip('2027-06-01', '2027-06-20'), {
      person: { arrivalDate: null },
    });
    expect(preview).toMatchObject({ absenceDays: 20, effect: null });
  });

  test('a trip before the arrival has no preview', () => {
    expect(previewDraft(buildTrip('2022-06-01', '2022-06-20'))).toBeNull();
  });
});

test('the draft merges with a planned trip that adjoins it', () => {
  const preview = previewDraft(buildTrip('2027-06-01', '2027-06-20'), {
    trips: [buildTrip('2027-06-21', '2027-06-30')],
  });
  expect(preview.absenceDays).toBe(30);
});

describe('warnings', () => {
  test('149 days give none', () => {
    expect(previewDraft(buildTrip('2027-05-01', '2027-09-26')).warnings).toEqual([]);
  });

  test.each(['2027-09-27', '2027-10-30'])('150 to 183 days, ending %s, are long', (endDate) => {
    expect(previewDraft(buildTrip('2027-05-01', endDate)).warnings).toEqual([
      { kind: 'longAbsence', lastSafeReturnDate: '2027-10-30' },
    ]);
  });

  test('184 days interrupt, and then may lapse the permit', () => {
    expect(previewDraft(buildTrip('2027-05-01', '2027-10-31')).warnings).toEqual([
      { kind: 'interruption', lastSafeReturnDate: '2027-10-30' },
      { kind: 'permitLapse', permitType: 'B', lastSafeReturnDate: '2027-10-30' },
    ]);
  });

  test('182 days over six calendar months may lapse the permit', () => {
    expect(previewDraft(buildTrip('2028-09-01', '2029-03-01')).warnings).toEqual([
      { kind: 'permitLapse', permitType: 'B', lastSafeReturnDate: '2029-02-28' },
    ]);
  });

  test('a nine-month assignment may lapse the permit without interrupting', () => {
    const { warnings } = previewDraft(
      buildTrip('2027-02-01', '2027-10-31', { kind: 'workOrStudy' }),
    );
    expect(warnings).toEqual([
      { kind: 'permitLapse', permitType: 'B', lastSafeReturnDate: '2027-07-31' },
    ]);
  });

  test('an L permit may lapse after three months', () => {
    const { warnings } = previewDraft(buildTrip('2027-02-01', '2027-05-01'), {
      permits: [buildPermit('L', '2023-01-09')],
    });
    expect(warnings).toEqual([
      { kind: 'permitLapse', permitType: 'L', lastSafeReturnDate: '2027-04-30' },
    ]);
  });

  test('a deregistration has no safe return date', () => {
    const { warnings } = previewDraft(
      buildTrip('2027-02-01', '2027-02-10', { kind: 'deregistered' }),
    );
    expect(warnings[0]).toEqual({ kind: 'interruption', lastSafeReturnDate: null });
  });

  test('separate absences add up within 365 days', () => {
    const { warnings } = previewDraft(buildTrip('2027-02-01', '2027-05-11'), {
      trips: [buildTrip('2026-08-01', '2026-10-23')],
    });
    expect(warnings).toEqual([{ kind: 'frequentAbsences', peakDays: 184 }]);
  });

  test('frequent absences in another year are not blamed on the draft', () => {
    const trips = [buildTrip('2024-01-01', '2024-04-30'), buildTrip('2024-06-01', '2024-09-30')];
    expect(previewDraft(buildTrip('2027-02-01', '2027-02-10'), { trips }).warnings).toEqual([]);
  });

  test('a trip over the extension deadline and the permit’s end names both', () => {
    const permits = [buildPermit('B', '2023-01-09', { endDate: '2027-04-19' })];
    expect(previewDraft(buildTrip('2027-04-05', '2027-04-19'), { permits }).warnings).toEqual([
      { kind: 'spansDeadline', deadlineKind: 'renewalDeadline', date: '2027-04-05' },
      { kind: 'spansDeadline', deadlineKind: 'permitEnd', date: '2027-04-19' },
    ]);
  });

  test('a trip over a reply deadline names it', () => {
    const letters = [buildLetter({ replyDeadline: '2027-01-19' })];
    expect(previewDraft(buildTrip('2027-01-15', '2027-01-25'), { letters }).warnings).toEqual([
      { kind: 'spansDeadline', deadlineKind: 'replyDeadline', date: '2027-01-19' },
    ]);
  });

  test('an overlap names the other trip', () => {
    const trip = buildTrip('2026-06-01', '2026-06-10');
    expect(previewDraft(buildTrip('2026-06-10', '2026-06-20'), { trips: [trip] }).warnings).toEqual(
      [{ kind: 'overlap', trip, otherTripCount: 0 }],
    );
  });
});
