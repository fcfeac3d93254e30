export const browser = {
  title: 'Link',
  loading: 'Loading page…',
  openOutside: 'Open in your browser',
  failed: {
    title: 'This page didn’t load',
    body: 'Check your connection and try again, or open the page in your browser.',
  },
  insecure: {
    title: 'This link isn’t secure',
    body: 'Passweg only opens addresses that start with https.',
  },
};
