const languagePapers =
  'A recognised language certificate. School records or a diploma do instead if you were taught in the language.';

export const requirements = {
  residence: {
    name: 'Residence',
    summary: 'You must have lived in Switzerland long enough, on permits that count.',
    papers:
      'Residence confirmations from each commune where you have lived, and copies of your permits.',
  },
  cPermit: {
    name: 'C permit',
    summary:
      'You must hold a settlement permit on the day you file, and keep it until the decision.',
    papers: 'A copy of both sides of your C permit card.',
  },
  marriage: {
    name: 'Marriage',
    summary:
      'You must have been married to your Swiss spouse for three years, and share your life.',
    papers:
      'A civil-status document that shows the marriage, and proof of your spouse’s citizenship.',
  },
  languageSpoken: {
    name: 'Speaking',
    summary: 'You must be able to hold an everyday conversation in a national language.',
    papers: languagePapers,
  },
  languageWritten: {
    name: 'Writing',
    summary: 'You must be able to read and write everyday texts in a national language.',
    papers: languagePapers,
  },
  civicsKnowledge: {
    name: 'Knowing Switzerland',
    summary: 'You must know the basics of Swiss geography, history, politics and society.',
    papers:
      'The result of your canton’s test, if it has one. Otherwise you usually show this in an interview.',
  },
  workEducation: {
    name: 'Work or education',
    summary: 'You must be able to pay for your own life, or be in education.',
    papers:
      'A letter from your employer or school, or your accounts if you are self-employed. Often also a confirmation from the social services.',
  },
  cleanRecord: {
    name: 'Clean record',
    summary:
      'You must respect the law, pay what you owe and accept the values of the Constitution.',
    papers:
      'A debt register extract and a confirmation from the tax office. Some offices also ask for a criminal record extract.',
  },
  cantonalResidence: {
    name: 'Years in your canton',
    summary: 'You must have lived long enough in your canton and your commune.',
    papers: 'A residence confirmation from your commune that shows the day you moved in.',
  },
};

export const requirementRules = {
  cPermitHeld: {
    title: 'It must last until the decision',
    body: 'A long stay abroad during the procedure can cost you the permit, and the application with it.',
  },
  cPermitGrant: {
    title: 'Your migration office decides',
    body: 'You can ask after ten years on L or B, the last five unbroken on B. Some people can ask after five years.',
  },
  maritalUnion: {
    title: 'It must be a lived union',
    body: 'Your marriage must be stable when you file and when the decision is made. Separate homes need important reasons.',
  },
  spouseCitizenship: {
    title: 'Your spouse was Swiss at the wedding',
    body: 'If they became Swiss later, the route is open only if that was through a Swiss parent or by reinstatement.',
  },
  languageLevels: {
    title: 'At least B1 spoken and A2 written',
    body: 'This is the federal minimum. On the ordinary route, cantons generally want the local language, and seven ask for more.',
  },
  languageProof: {
    title: 'You may not need a test',
    body: 'It is enough that the language is your native one, that you had five years of compulsory school in it, or that you completed upper-secondary or higher education in it.',
  },
  exceptions: {
    title: 'Exceptions are possible',
    body: 'The authority considers disability, serious or long illness, marked learning or reading difficulties, working poverty, care duties, and assistance caused by a first education.',
  },
  familiarity: {
    title: 'It is more than facts',
    body: 'You must also join in social and cultural life, and keep contact with Swiss people.',
  },
  knowledgeTest: {
    title: 'There is no national test',
    body: 'Your canton may set one, and must then make it possible to prepare. Spouses on the simplified route can be asked about Switzerland too.',
  },
  livelihood: {
    title: 'Income, assets or education',
    body: 'Your income, assets or payments that you have a right to must cover your living costs and any maintenance you owe. Being in education counts instead.',
  },
  socialAssistance: {
    title: 'No recent social assistance',
    body: 'Assistance in the three years before you file, or during the procedure, bars you unless you repay it in full. Some cantons look back further.',
  },
  convictions: {
    title: 'Convictions',
    body: 'These bar you while the federal authority can see them in the register: an unsuspended sentence for a misdemeanour or felony, or a suspended one above three months or 90 daily units. Other entries, also foreign ones, can bar you too.',
  },
  openProceedings: {
    title: 'Probation and open cases',
    body: 'A running probation or an unserved sanction bars you. Open criminal proceedings put your application on hold.',
  },
  debts: {
    title: 'Debts and taxes',
    body: 'Wilfully leaving important obligations unpaid bars you. By its manual, the federal authority looks back five years at taxes and debt enforcement. Unpaid, uncontested enforcement above CHF\u00a01,500 is an obstacle.',
  },
  values: {
    title: 'The values of the Constitution',
    body: 'They include the rule of law, democracy and fundamental rights, and duties such as school attendance and military or civilian service.',
  },
  familyIntegration: {
    title: 'Your family’s integration',
    body: 'You must support the integration of your spouse or registered partner and your minor children.',
  },
  security: {
    title: 'No threat to security',
    body: 'You must be no threat to Switzerland’s internal or external security.',
  },
  cantonalMinimum: {
    title: 'Each canton sets two to five years',
    body: 'This is part of your ten years, not extra. Passweg doesn’t record your addresses, so mark this yourself.',
  },
};
