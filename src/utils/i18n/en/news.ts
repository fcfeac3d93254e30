export const news = {
  title: 'News',
  all: 'All news',
  outletName: 'The Local Switzerland',
  shortOutletName: 'The Local',
  refresh: 'Refresh news',
  loading: 'Loading headlines…',
  lastUpdated: 'Last updated {{day}}, {{time}}',
  paywalled: 'May need a subscription',
  paywallNote: 'Some stories need a subscription to The\u00a0Local.',
  notices: {
    offline: { title: 'You’re offline', body: 'These are the headlines saved on this phone.' },
    failed: {
      title: 'We couldn’t update the news',
      body: 'These are the headlines saved on this phone. Try again later.',
    },
    partial: {
      title: 'Some stories may be missing',
      body: 'Only part of the news arrived. Try again later.',
    },
  },
  empty: {
    offline: { title: 'No connection', body: 'News needs the internet. Connect and try again.' },
    failed: { title: 'No connection', body: 'We couldn’t load the news. Try again later.' },
    noStories: {
      title: 'No stories right now',
      body: 'We found no citizenship or immigration stories. Look again later.',
    },
  },
};
