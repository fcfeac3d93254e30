export const residence = {
  title: 'How we count',
  routes: { ordinary: 'Ordinary route', simplified: 'Simplified route' },
  empty: {
    title: 'Nothing to count yet',
    body: 'We count from the day you first moved to Switzerland.',
    action: 'Add arrival date',
  },
  chart: {
    counted: 'Counted',
    assumed: 'Assumed',
    abroad: 'Abroad',
    uncounted: 'Permit doesn’t count',
    yearSummary:
      '{{year}}: {{counted, number}} days counted, {{abroad, number}} abroad, {{uncounted, number}} not counted.',
  },
  sum: {
    sinceArrival: 'Since you arrived',
    sinceArrivalDetail: '{{date, date}} to yesterday',
    arrivedToday: 'Your first day counts tomorrow',
    permitWeight: 'Time on {{permit}}',
    abroad: 'Days abroad',
    noAbsences: 'No past trips',
    absences_one: '1 trip',
    absences_other: '{{count, number}} trips, the longest {{longest}}',
    doubled: 'Ages 8 to 18',
    doubledDetail: 'These days count twice',
    rounding: 'Rounded down',
    roundingDetail: 'Only whole days count',
    total: 'Days counted',
    assumed_one: 'We assumed your permit for 1 day',
    assumed_other: 'We assumed your permit for {{count, number}} days',
    assumedBody:
      'Those days are in the sum above. If you held another permit then, or lived abroad, your count changes.',
    fillGaps: 'Fill the gaps',
  },
  thresholds: {
    total: 'Ten years in total',
    recent: 'Three of the last five years',
    unbrokenRecent: 'Three unbroken years',
    undoubled: 'Six years without doubling',
    simplifiedTotal: 'Five years in total',
    unbrokenYear: 'The last year unbroken',
    cPermit: 'C permit',
    marriage: 'Three years of marriage',
    figures: '{{days, number}} of {{requiredDays, number}} days',
    includesTrips: 'short trips included',
    missing_one: '1 day short',
    missing_other: '{{count, number}} days short',
  },
  statutory: {
    soonerTitle: 'By law, it may be sooner: {{date, date}}',
    soonerBody:
      'We subtract every day abroad. The law lets short trips count. This too is a projection, so ask your commune before you file.',
    reachedTitle: 'You may already have enough years: ask your commune',
    reachedBody:
      'We subtract every day abroad. The law lets short trips count, and by that count your years are complete.',
    laterTitle: 'By law, not before {{date, date}}',
    laterBody:
      'The law counts whole calendar years and months, not days. This too is a projection, so ask your commune before you file.',
    unreachableTitle: 'By law, your years are not yet full',
    unreachableBody:
      'The law counts whole calendar years, and your permit doesn’t add the missing time. Ask your commune before you file.',
    withheldTitle: 'You were abroad a lot',
    withheldBody:
      'In the last five years you spent more than 183 days abroad within one year. Ask your commune how it counts that time.',
    confirm: 'The authority confirmed my years',
  },
  rulesTitle: 'The rules',
  rules: {
    ordinary: {
      title: 'Ten years and a C permit',
      body: 'Separate stays add up. Three of the years must be in the last five, and the federal authority wants those three unbroken.',
    },
    simplified: {
      title: 'Five years here, three years married',
      body: 'Separate stays add up, but the year before you file must be unbroken. You need no C permit.',
    },
    weights: {
      title: 'Your permit decides what a day is worth',
      body: 'B, C, Ci and legitimation cards count in full. F counts half. L, N, S and G don’t count.',
    },
    doubling: {
      title: 'Ages 8 to 18 count twice',
      body: 'This applies to the ten years only. You still need six actual years.',
    },
    interruption: {
      title: 'Over six months abroad interrupts residence',
      body: 'So does deregistering. Your continuous count restarts, and earlier years stay in the total.',
    },
    workOrStudy: {
      title: 'Work or study abroad may last a year',
      body: 'If your employer sends you, or you are in education, up to a year doesn’t interrupt residence.',
    },
    lapse: {
      title: 'A long stay abroad can end your permit',
      body: 'B and C lapse after six months abroad, and L after three. Work and study are no exception.',
    },
  },
};

export const outlook = {
  projected: 'Residence complete {{date, date}}',
  projectionNote: 'A projection, if you take no further trips.',
  sooner: 'By law it may be as soon as {{date, date}}.',
  mayHaveYears: 'You may already have enough years: ask your commune.',
  notBefore: 'By law, don’t file before {{date, date}} (a projection).',
  statutoryIncomplete: 'As the law counts, your years are not yet full. Ask your commune.',
  noWeightTitle: 'Time on {{permit}} doesn’t count',
  noWeightBody:
    'Your count grows once you hold a B or C permit. Until then there is no date to project.',
  halfWeightTitle: 'Time on an F permit counts half',
  halfWeightBody:
    'Five years on F count as 2.5, and you need 3. You need a B permit first, then a C.',
  interruptedTitle: 'Your residence is interrupted',
  interruptedBody: 'It stopped on {{date, date}}. Your earlier years stay in the total.',
  projectedLine: 'Residence complete {{date, date}}: a projection, if you take no further trips.',
  returnTodayLine: 'If you came back today, the projection would be {{date, date}}.',
  cPermitLater: 'You also need a C permit. You can usually ask from {{date, date}}.',
  cPermitMissing: 'Years complete, C permit missing',
  cPermitMissingBody: 'You can file on this route once you hold a C permit.',
  cPermitUnknown: 'Years complete, C permit unknown',
  cPermitUnknownBody: 'Check your permits: you can file only while you hold a C.',
  assumedTitle: 'Years complete, if the gaps count',
  assumedBody: 'This depends on days with no permit entered. Fill the gaps to be sure.',
  complete: 'Residence complete',
  completeBody: {
    ordinary: 'You have the years and the C permit.',
    simplified: 'You have the five years.',
  },
  confirmed: 'You marked your years as confirmed by the authority.',
  recentRuleEnds: 'Your three of the last five years hold only until {{date, date}}.',
};
