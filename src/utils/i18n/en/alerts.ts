export const alerts = {
  title: 'Alerts',
  types: {
    upcoming: { title: 'Upcoming dates', subtitle: 'Permit, trips, documents' },
    letters: { title: 'Letters', subtitle: 'Before a reply is due' },
    dailyQuestions: { title: 'Today’s five', subtitle: 'One reminder a day' },
    news: { title: 'News', subtitle: 'New stories in The Local' },
  },
  reminderTime: 'Practice time',
  note: 'Deadlines alert you ahead of time and on the day, at {{time}}. Your phone decides when it checks for news.',
  problems: {
    denied: {
      hint: 'Allow in Settings',
      title: 'Your phone blocks these alerts',
      body: 'Allow notifications for Passweg in Settings. Your choices here are kept.',
      action: 'Open Settings',
    },
    undetermined: {
      hint: 'Not allowed yet',
      title: 'Alerts need your permission',
      body: 'Your alerts are on, but this phone hasn’t allowed them yet. None will arrive until it does.',
      action: 'Allow alerts',
      toast: 'Your alerts need permission on this phone. Allow them in the You tab.',
    },
    failed: {
      title: 'We couldn’t update your alerts',
      body: 'Some may be missing or out of date. Your dates are still on the Dashboard.',
      action: 'Try again',
      toast: 'We couldn’t update your alerts. Try again in the You tab.',
    },
  },
  enableFailed: 'We couldn’t turn on alerts. Try again.',
  retryFailed: 'That didn’t work. Restart your phone, then open Passweg again.',
  openSettingsFailed: 'We couldn’t open Settings. Open it from your home screen.',
  outdated: 'That alert no longer applies. Its entry was changed or deleted.',
  titleWithName: '{{name}}: {{title}}',
  event: { title: '{{title}} {{relativeDate}}', body: '{{date, date}} · {{detail}}' },
  projection: {
    title: 'Projection: residence complete today',
    body: 'This is an estimate from what you entered. Other requirements apply, and only the authority can confirm your years.',
  },
};
