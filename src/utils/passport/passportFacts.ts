export const PASSPORT_FACTS_CHECKED_ON = '2027-01-09';

export const PASSPORT_PORTAL_URL =
  'https://www.ch.ch/en/documents-and-register-extracts/passport-and-identity-card/applying-for-a-passport-or-an-identity-card/';

// VAwG Art. 5(1)
export const VALIDITY_YEARS = { adult: 10, child: 5 };

// VAwG Annex 2, in Swiss francs without postage.
export const PASSPORT_FEES = [
  { product: 'passport', adult: 140, child: 60 },
  { product: 'passportAndIdentityCard', adult: 148, child: 68 },
  { product: 'identityCard', adult: 65, child: 30 },
] as const;
