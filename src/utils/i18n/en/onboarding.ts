export const welcome = {
  headline: 'How far are you from applying for the Swiss passport?',
  counted: 'Your years, counted day by day',
  linked: 'Every rule linked to the law',
  private: 'No account. We never see your data.',
  start: 'Find out in two minutes',
};

export const onboarding = {
  skip: 'Skip',
  progress: 'Question {{number}} of {{total}}',
  finish: 'See where you stand',
  removeAnswer: 'Remove this answer',
  addAnother: 'Add another',
  removeLast: 'Remove the last',
  answeringFor: 'Answer for {{name}}',
  name: {
    title: 'What should we call you?',
    body: 'A first name is enough. It stays on this phone, like all your answers.',
    secondAdultTitle: 'Who are you adding?',
    secondAdultBody:
      'They get their own route, years and trips. Answer the next questions as they would.',
    label: 'Name',
  },
  arrival: {
    title: 'When did you first move to Switzerland?',
    body: 'We count from this day. If you lived here, left and came back, enter your first arrival.',
    label: 'Arrival date',
    hint: 'Not sure? Your commune can tell you the day you registered.',
  },
  permit: {
    title: 'Which permit do you hold today?',
    body: 'The letter is on the front of your card. It decides which days count.',
    another: 'Another permit',
    anotherTypes: 'L, F, N, S, G, Ci or legitimation card',
    firstBegan: 'Your first {{letter}} began',
    hint: 'Your card may show only the latest renewal. Enter the day you first got this permit or, if you moved away, got it again.',
  },
  earlierPermits: {
    title: 'Which permit did you hold before?',
    body: 'We have no permit yet for {{dateRange}}. If it was the same one, renewed, choose it again.',
  },
  longAbsences: {
    title: 'Have you been away for long since you arrived?',
    body: 'We mean a move away from Switzerland, or one stay abroad of over six months. Add holidays later.',
    no: 'No, only shorter trips',
    yes: 'Yes, I moved away or stayed away',
  },
  birthDate: {
    title: 'Did you live here before you were 18?',
    body: 'On the ordinary route, time between your 8th and 18th birthdays counts twice.',
    no: 'No, I came as an adult',
    yes: 'Yes, as a child or teenager',
    label: 'Date of birth',
  },
  canton: {
    title: 'Which canton do you live in?',
    body: 'Each canton adds its own rules, such as how long you must have lived there.',
    label: 'Canton',
  },
  maritalStatus: {
    title: 'Are you married?',
    body: 'The husband or wife of a Swiss citizen may have a shorter route.',
    options: {
      notMarried: 'Not married',
      married: 'Married',
      registeredPartnership: 'Registered partnership',
    },
    notMarriedDescription: 'Single, divorced or widowed',
    spouseQuestion: 'Is your spouse Swiss?',
    partnerQuestion: 'Is your partner Swiss?',
    partnerTitle: 'You may need only five years',
    partnerBody:
      'After three years of partnership with a Swiss citizen, five years here and a C permit can be enough. Passweg doesn’t calculate this case and shows ten years. Ask your commune.',
  },
  swissSpouse: {
    title: 'When did you marry?',
    body: 'The simplified route needs three years of marriage.',
    dateLabel: 'Wedding date',
    originQuestion: 'When did your spouse become Swiss?',
    origins: {
      beforeWedding: { label: 'Before our wedding', description: 'By birth or by naturalisation' },
      laterByDescent: {
        label: 'Later, through a Swiss parent',
        description: 'Or by getting back a lost Swiss citizenship',
      },
      laterByNaturalisation: {
        label: 'Later, in another way',
        description: 'Such as the ordinary route. The simplified route is then closed.',
      },
    },
  },
  filing: {
    title: 'Have you already applied?',
    body: 'If you have filed for citizenship, Passweg tracks your wait and your letters.',
    no: 'Not yet',
    yes: 'Yes, I have filed',
    dateLabel: 'Filed on',
  },
};
