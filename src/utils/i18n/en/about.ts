export const about = {
  sectionTitle: 'This app',
  title: 'About Passweg',
  subtitle: 'Disclaimer, sources and credits',
  version: 'Version {{version}}',
  tagline: 'A Passweg is the trail over a mountain pass. Pass is also German for passport.',
  disclaimer: {
    heading: 'Before you rely on it',
    independent: {
      title: 'Not a government service',
      body: 'Passweg is independent. No federal, cantonal or communal authority runs it or has approved it. It files nothing for you and cannot see your application.',
    },
    advice: {
      title: 'Not legal advice',
      body: 'Counts and dates come from what you enter. Only the authorities decide. Check with your canton or a lawyer before you file, move or go abroad for long.',
    },
    facts: {
      title: 'How the facts were checked',
      body: 'Facts and practice questions are model-checked: an AI model compared them with stored copies of sources, such as federal laws. No lawyer or authority has reviewed them, and rules may have changed since. The questions are not from an official test.',
    },
  },
  credits: {
    heading: 'Credits',
    fonts: {
      title: 'Inter and Inter Tight',
      body: 'Typefaces by the Inter Project Authors, under the SIL Open Font License 1.1.',
    },
    icons: {
      title: 'Lucide',
      body: 'Icons by the Lucide contributors, under the ISC License. Some derive from Feather, under the MIT License.',
    },
    news: {
      title: 'The Local Switzerland',
      body: 'Headlines come from its public feeds. Passweg is not connected with The Local.',
    },
  },
  share: {
    title: 'Share Passweg',
    subtitle: 'Tell a friend about the app',
    message:
      'I use Passweg to keep track of my way to Swiss citizenship. It counts your years, explains the rules and has civics questions to practise. It needs no account.',
    note: 'Only this message is shared, none of your records.',
    send: 'Share this message',
    failed: 'We couldn’t open sharing. Try again.',
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'What is stored, and who sees it',
    headline: 'We never see your records',
    lead: 'Passweg has no account, no server, no adverts and no analytics. Your records leave this phone only in its own backup, or when you export or share them.',
    stored: {
      heading: 'Stored on this phone',
      records: {
        title: 'Your records',
        body: 'One database holds each person’s answers, permits, trips, requirement marks and notes, filing details, letters, document names and dates, practice history and the name on the passport view. It also holds alert settings and saved headlines. Your phone’s own protection covers it; Passweg adds no encryption.',
      },
      files: {
        title: 'Evidence files and photos',
        body: 'Passweg encrypts these. Their key is in this phone’s secure storage.',
      },
      preferences: {
        title: 'View settings',
        body: 'Which person is selected, whether questions show their English line, and whether Passweg has asked to send alerts.',
      },
    },
    backup: {
      heading: 'Your phone’s own backup',
      included: {
        title: 'In the backup',
        body: 'If you back up your phone, for example to iCloud or Google, the backup holds that whole database, with your answers, permits, trips, letters, notes, document names and practice.',
      },
      excluded: {
        title: 'Never in the backup',
        body: 'Evidence files, photos and their key. After a restore you need to attach them again, so keep your originals.',
      },
    },
    outside: {
      heading: 'Shown outside the app',
      alerts: {
        title: 'Alerts',
        body: 'Alerts are made on this phone, without a push service. They can show a person’s name, a date, a permit type, a trip’s destination, a document’s name and requirement, a question or a headline. They never show what a letter says.\n\nYour phone’s settings decide whether they appear on the lock screen or a paired watch.',
      },
      widgets: {
        title: 'Widgets',
        body: 'Passweg shares the selected person’s figures with your phone’s widget area: residence time, longest stay abroad and today’s five, with the newest headline and, if there are two of you, the name. Anyone who sees your home or lock screen can read a widget that you add there.',
      },
    },
    network: {
      heading: 'What others can see',
      news: {
        title: 'The news request',
        body: 'Passweg loads headlines from feeds.thelocal.com when you open the app, Guides or News, unless it did so in the last 30 minutes, and whenever you refresh. With news alerts on, it also does so in the background.\n\nThe Local sees your IP address, the time, and that you asked for its citizenship, immigration and subscriber feeds. Your phone may add the app’s name and version, its system version and your language. No cookies and none of your records are sent.',
      },
      pages: {
        title: 'Pages you open',
        body: 'A story, a law or an official page sees your visit as in any browser, with your IP address. It may use its own cookies, adverts and trackers. The browser in Passweg starts without cookies each time. On Android, other data that a page saves can stay on this phone, and pages open in your own browser once you have allowed the camera.',
      },
    },
  },
};
