export const passport = {
  title: 'Passport',
  card: {
    title: 'The Swiss passport',
    body: 'What it costs, where to apply, and keeping the one you have',
  },
  cover: {
    label: 'Drawing of a red passport cover with a white cross and contour lines',
    inscription:
      'Schweizer Pass\nPasseport suisse\nPassaporto svizzero\nPassaport svizzer\nSwiss passport',
    caption: 'An illustration. The real cover, issued since 2022, may differ in its layout.',
  },
  details: {
    emptyTitle: 'Add your name and photo',
    emptyBody: 'Optional, and just for you',
    unnamed: 'Add your name',
    body: 'Just for you. Not an identity document.',
    photo: 'Your photo',
    photoFailed: 'We couldn’t open your photo',
  },
  form: {
    title: 'Name and photo',
    name: 'Name',
    removePhoto: 'Remove photo',
    note: 'Your photo is encrypted on this phone and left out of backups. The passport office takes its own.',
  },
  validity: { title: 'Validity', adult: 'Adults', child: 'Under 18' },
  fees: {
    title: 'Fees',
    passport: 'Passport',
    passportAndIdentityCard: 'Passport and ID card',
    identityCard: 'ID card alone',
    amount: 'CHF\u00a0{{amount}}',
    childAmount: 'Under 18: CHF\u00a0{{amount}}',
    postage: 'Postage is extra.',
  },
  application: {
    title: 'Where to apply',
    apply: {
      title: 'Your canton’s passport office',
      body: 'Once you are Swiss, apply online, by phone or at the counter, as your canton allows. Abroad, ask the Swiss embassy or consulate.',
    },
    attend: {
      title: 'Go in person',
      body: 'The office takes your photo and, from age 12, your fingerprints.',
    },
    receive: {
      title: 'Wait for delivery',
      body: 'It arrives within 10 working days of the office’s approval, or 30 abroad.',
    },
  },
  dualCitizenship: {
    title: 'Dual citizenship',
    body: 'Switzerland has allowed more than one citizenship since 1\u00a0January\u00a01992.',
    caveat:
      'Your other country may withdraw its own. Ask its embassy or consulate before you apply for citizenship.',
  },
  portal: { title: 'Apply for a passport', body: 'Read it on ch.ch' },
  checkedOn:
    'Checked on {{date, date}} by an AI model, against stored copies of ch.ch and other official sources.',
};
