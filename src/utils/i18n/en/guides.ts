export const guides = {
  position: 'Guide {{number}} of {{total}}',
  details: '{{minutes}}\u00a0min read · Checked\u00a0on {{date, date}}',
  summary: 'In short',
  example: 'Example',
  sources: 'Sources',
  checkNote:
    'Checked on {{date, date}} by an AI model, against stored copies of the sources. Rules can change. English translations of Swiss law have no legal force.',
  next: 'Read next',
};
