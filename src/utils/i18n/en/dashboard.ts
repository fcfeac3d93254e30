export const dashboard = {
  routeCard: {
    ofDays: 'of {{count, number}} days',
    trailLabel: '{{percent}}% of the required days',
    counted: 'Counted',
    recent: 'Last 5 years',
    cPermit: 'C permit',
    applied: 'Applied',
    marriage: 'Marriage',
    continuous: 'Since the interruption',
    unbrokenRecent: 'Unbroken, last 5 years',
    undoubled: 'Without doubling',
    unbrokenYear: 'Last year',
    ratio: '{{days, number}} / {{requiredDays, number}}',
    noArrivalTitle: 'Your count starts with one date',
    noArrivalBody: 'Tell us when you moved to Switzerland, and we count your days from there.',
  },
  trips: {
    title: 'Trips',
    none: 'None so far',
    soFar: '{{count, number}} so far',
    longest: 'longest {{days}}',
    planned: '{{count, number}} planned',
    underWay: 'Abroad since {{date, date}}',
  },
};

export const nextStep = {
  label: 'Next step',
  dismiss: 'Dismiss this step',
  returnInTime: {
    title: 'Be back by {{date, shortDate}}',
    body: 'A longer stay abroad could cost you your permit',
  },
  permitExpired: {
    title: 'Your permit has expired',
    body: 'Contact your migration office, or enter the renewal',
    cardBody: 'It ran out on {{date, date}}',
  },
  renewPermit: {
    title: 'Extend your B permit',
    cardTitle: 'Renew your C permit card',
    beforeWindow: 'Apply from {{openingDate, shortDate}}, by {{deadline, shortDate}} at the latest',
    windowOpen: 'Apply by {{deadline, shortDate}} at the latest',
    deadlinePassed: 'The deadline was {{deadline, shortDate}}. Contact your migration office.',
  },
  confirmPermit: { title: 'Check your permit', body: 'A long stay abroad may have ended it' },
  addArrival: { title: 'Add your arrival date', body: 'We count your days from there' },
  addPermit: { title: 'Add your permit', body: 'It decides which days count' },
  addWeddingDate: { title: 'Add your wedding date', body: 'It decides which route is sooner' },
  fillGaps: {
    title: 'Fill the gaps in your permits',
    body_one: 'We had to assume 1 day',
    body_other: 'We had to assume {{count, number}} days',
  },
  requestCPermit: {
    title: 'Ask for your C permit',
    body: 'You have the years. Your migration office decides.',
  },
  checkEarlyCPermit: {
    title: 'Could you get a C permit now?',
    body: 'Many people can ask after five years on B',
  },
  addTrips: { title: 'Add your trips', body: 'Days abroad change your count' },
  confirmYears: {
    title: 'You may already have enough years',
    body: 'Ask your commune how it counts your trips',
  },
};

export const upcoming = {
  title: 'Upcoming',
  emptyTitle: 'Nothing in the next {{count}} days',
  emptyBody: 'Deadlines and trips will appear here',
  residenceComplete: 'Residence complete',
  projection: 'Projection',
  lastSafeReturn: 'Last safe day to return',
  lastSafeReturnDetail: 'To keep your permit',
  tripEnd: 'Trip ends',
  replyDeadline: 'Reply deadline',
  letterOf: 'Letter of {{date, shortDate}}',
  documentExpiry: '{{name}} expires',
  renewalWindowOpening: 'Extension window opens',
  renewalDeadline: 'Extension deadline',
  permitEnd: 'Permit ends',
  card: {
    renewalWindowOpening: 'Renewal window opens',
    renewalDeadline: 'Renewal deadline',
    permitEnd: 'Card ends',
  },
};
