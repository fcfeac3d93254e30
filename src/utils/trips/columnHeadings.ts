export type DateRole = 'start' | 'end';

const MAX_HEADING_LENGTH = 80;

function listWords(...lines: string[]): string[] {
  return lines.join(' ').split(' ');
}

// One line per language, without accents. Directions are relative to Switzerland: "out" starts a trip.
const START_WORDS = listWords(
  'start started begin from first out outbound depart departed departure leave leaving left exit',
  'von vom ab beginn anfang erster abreise ausreise hinreise abflug hinflug abfahrt reisebeginn',
  'du debut sortie aller premier',
  'da dal inizio partenza uscita andata primo',
);
const END_WORDS = listWords(
  'end ended finish to until till last in inbound return returned back arrival arrived entry',
  'bis ende letzter ruckkehr rueckkehr ruckreise rueckreise ruckflug zuruck einreise ankunft reiseende',
  'au fin retour entree arrivee dernier',
  'a al fine ritorno rientro entrata arrivo ultimo',
);
// These decide only if no other word does: "Date du retour" is an end.
const PREPOSITIONS = listWords('from to in', 'von vom ab bis', 'du au', 'da dal a al');
const FILLER_WORDS = listWords('of on day away trip', 'tag', 'de d jour', 'data di giorno');
const DATE_HEADING_WORDS = [...START_WORDS, ...END_WORDS, ...FILLER_WORDS];

/** In order of preference. */
export const DESTINATION_WORD_GROUPS = [
  listWords('destination', 'ziel reiseziel zielland', 'destinazione'),
  listWords('country countries', 'land reiseland', 'pays', 'paese nazione'),
  listWords('place city location where', 'ort stadt wohin', 'lieu ville', 'luogo citta'),
  listWords(
    'note notes comment comments description purpose reason',
    'notiz notizen bemerkung bemerkungen grund zweck',
    'remarque remarques motif',
    'motivo',
  ),
];

/** "Rückreisedatum" gives ["ruckreise"], and "startDate" gives ["start"]. */
export function splitHeading(heading: string): string[] {
  if (!heading || heading.length > MAX_HEADING_LENGTH) return [];
  return heading
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[^a-z]+|date|datum/)
    .filter(Boolean);
}

function listRoles(words: string[]): DateRole[] {
  const roles: DateRole[] = [];
  if (words.some((word) => START_WORDS.includes(word))) roles.push('start');
  if (words.some((word) => END_WORDS.includes(word))) roles.push('end');
  return roles;
}

/** Undefined if `heading` names neither date of a trip, or both. */
export function getDateRole(heading: string): DateRole | undefined {
  const words = splitHeading(heading);
  // French "de" means "from" only by itself.
  if (words.join() === 'de') return 'start';
  const nounRoles = listRoles(words.filter((word) => !PREPOSITIONS.includes(word)));
  const roles = nounRoles.length > 0 ? nounRoles : listRoles(words);
  return roles.length === 1 ? roles[0] : undefined;
}

export function hasDateHeadings(cells: readonly string[]): boolean {
  const roles = cells.map(getDateRole);
  return roles.includes('start') && roles.includes('end');
}

/** Unlike `hasDateHeadings`, ignores cells with any other word, such as "end of May". */
export function hasExactDateHeadings(cells: readonly string[]): boolean {
  return hasDateHeadings(
    cells.filter((cell) => splitHeading(cell).every((word) => DATE_HEADING_WORDS.includes(word))),
  );
}
