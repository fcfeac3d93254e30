export const common = {
  appName: 'Passweg',
  back: 'Back',
  close: 'Close',
  dismissMessage: 'Dismiss message',
  cancel: 'Cancel',
  continue: 'Continue',
  done: 'Done',
  save: 'Save',
  tryAgain: 'Try again',
  yes: 'Yes',
  no: 'No',
  choose: 'Choose',
  chooseDate: 'Choose date',
  optional: 'Optional',
  clearField: 'Clear {{label}}',
  labelledValue: '{{label}}: {{value}}',
  saveFailed:
    'We couldn’t save this. Nothing was changed. Check your phone’s free space and try again.',
  disclaimer:
    'Independent. Not a government service, not legal advice. Check with your canton or a lawyer.',
  discard: {
    title: 'Discard your changes?',
    body: 'What you entered here has not been saved.',
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },
};

export const tabs = {
  Dashboard: 'Dashboard',
  Eligibility: 'Path',
  Practice: 'Practice',
  Guides: 'Guides',
  Settings: 'You',
};

export const status = {
  met: 'Met',
  notMet: 'Not met',
  unknown: 'Unknown',
  outsideControl: 'Outside your control',
};

export const time = {
  today: 'today',
  inDays_one: 'tomorrow',
  inDays_other: 'in\u00a0{{count, number}}\u00a0days',
  daysAgo_one: 'yesterday',
  daysAgo_other: '{{count, number}}\u00a0days\u00a0ago',
  days_one: '1\u00a0day',
  days_other: '{{count, number}}\u00a0days',
  dayUnit_one: 'day',
  dayUnit_other: 'days',
  months_one: '1\u00a0month',
  months_other: '{{count}}\u00a0months',
  years_one: '1\u00a0year',
  years_other: '{{count}}\u00a0years',
  shortDuration: '{{years}} yr {{months}} mo',
};

export const law = {
  acts: {
    SCA: 'Citizenship Act',
    SCO: 'Citizenship Ordinance',
    FNIA: 'Foreign Nationals Act',
  },
  citation: '{{act}}, Art.\u00a0{{number}}',
  shortCitation: 'Art.\u00a0{{number}}',
  readOnFedlex: 'Read it on Fedlex',
  openFailed: 'We couldn’t open this link.',
};

export const recovery = {
  database: {
    title: 'We couldn’t open your records',
    body: 'Nothing has been deleted. Free some space or restart your phone, then try again. Don’t uninstall Passweg: that would remove your records.',
  },
  render: {
    title: 'This screen stopped working',
    body: 'Everything you saved is still on this phone. Try again, or close Passweg and open it again.',
  },
};
