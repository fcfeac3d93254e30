import { readFileSync } from 'node:fs';
import { buildEligibility, buildPermit, buildTrip, TODAY } from '../../../test/builders';
import { cantons } from '../i18n/en/cantons';
import { CANTON_CODES } from '../people/cantons';
import { countTowardCPermit } from '../permits/cPermitStage';
import { getPermitRenewal } from '../permits/permitRenewal';
import { getIntegrationRules } from '../requirements/cantonalRules';
import { calculateResidence } from '../residence/calculateResidence';
import { calculateSimplifiedResidence } from '../residence/calculateSimplifiedResidence';
import { buildTimeline } from '../residence/timeline';

const L_THEN_B = [buildPermit('L', '2019-03-01'), buildPermit('B', '2020-03-01')];
const SWISS_MARRIAGE = {
  arrivalDate: '2022-09-01',
  maritalStatus: 'married',
  hasSwissSpouse: true,
  marriageDate: '2025-06-15',
};

/** Reads from disk: Babel's cache does not notice a change to an inlined Markdown file. */
function findLine(fileName, text) {
  const markdown = readFileSync(`${__dirname}/../../../assets/guides/${fileName}.md`, 'utf8');
  const lines = markdown.replaceAll('\u00a0', ' ').split('\n');
  return lines.find((line) => line.includes(text));
}

function formatBoldDate(date) {
  return `**${new Date(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' })}**`;
}

function buildHistory(permits, overrides = {}) {
  return { arrivalDate: permits[0].startDate, permits, trips: [], ...overrides };
}

function formatCompletionDate(history) {
  return formatBoldDate(calculateResidence(history, TODAY).statutoryCompletionDate);
}

function listCantonNames(predicate) {
  const codes = CANTON_CODES.filter((code) => predicate(getIntegrationRules(code, 'ordinary')));
  return codes.map((code) => cantons[code]).join(', ');
}

describe('a worked example agrees with the rules', () => {
  test('ten years on B', () => {
    expect(findLine('ordinary-route', 'arrive on 1 March 2019 with a B permit')).toContain(
      formatCompletionDate(buildHistory([buildPermit('B', '2019-03-01')])),
    );
  });

  test('a first year on L', () => {
    expect(findLine('counting-years', '1 March 2019 with an L permit')).toContain(
      formatCompletionDate(buildHistory(L_THEN_B)),
    );
  });

  test('four years on F', () => {
    const history = buildHistory([buildPermit('F', '2016-01-01')]);
    expect(findLine('counting-years', 'F permit from 1 January 2016')).toContain(
      `**${calculateResidence(history, '2020-01-01').totalDays} days**`,
    );
  });

  test('arrival on the tenth birthday', () => {
    const history = buildHistory([buildPermit('B', '2022-06-01')], { birthDate: '2012-06-01' });
    expect(findLine('counting-years', 'tenth birthday, 1 June 2022')).toContain(
      formatCompletionDate(history),
    );
  });

  test('a short trip', () => {
    const history = buildHistory(L_THEN_B, { trips: [buildTrip('2026-06-01', '2026-06-20')] });
    expect(findLine('counting-years', 'from 1 to 20 June 2026')).toContain(
      `**${calculateResidence(history, TODAY).abroadDays} days**`,
    );
  });

  test('two years deregistered', () => {
    const permits = [buildPermit('B', '2015-03-01'), buildPermit('B', '2025-03-01')];
    const trips = [buildTrip('2023-03-01', '2025-02-28', { kind: 'deregistered' })];
    expect(findLine('counting-years', 'deregister on 1 March 2023')).toContain(
      formatCompletionDate(buildHistory(permits, { trips })),
    );
  });

  test.each([
    ['standard', false, 'ask for C from'],
    ['early', true, 'you can ask from'],
  ])('the %s C permit', (_name, isEarly, prefix) => {
    const timeline = buildTimeline(buildHistory(L_THEN_B), TODAY);
    expect(findLine('from-b-to-c', '1 March 2019 with an L permit')).toContain(
      `${prefix} ${formatBoldDate(countTowardCPermit(timeline, isEarly).requestDate)}`,
    );
  });

  test.each([
    ['openingDate', 'extended from'],
    ['deadline', 'Apply by'],
  ])('the %s of a B permit extension', (field, prefix) => {
    const permits = [buildPermit('B', '2020-03-01', { endDate: '2027-06-30' })];
    expect(findLine('from-b-to-c', 'ends on 30 June 2027')).toContain(
      `${prefix} ${formatBoldDate(getPermitRenewal(permits, TODAY).window[field])}`,
    );
  });

  test('five years of residence for a spouse', () => {
    const timeline = buildTimeline(buildHistory([buildPermit('B', '2022-09-01')]), TODAY);
    const { statutoryCompletionDate } = calculateSimplifiedResidence(timeline);
    expect(findLine('simplified-route', 'arrive on 1 September 2022')).toContain(
      `complete on ${formatBoldDate(statutoryCompletionDate)}`,
    );
  });

  test('three years of marriage', () => {
    const { readyDates } = buildEligibility({ person: SWISS_MARRIAGE }).routeChoice;
    expect(findLine('simplified-route', 'Swiss citizen on 15 June 2025')).toContain(
      `three years on ${formatBoldDate(readyDates.simplified)}`,
    );
  });

  test('a spouse naturalised after the wedding', () => {
    const person = { ...SWISS_MARRIAGE, spouseCitizenshipOrigin: 'laterByNaturalisation' };
    expect(findLine('simplified-route', 'both foreign nationals when you marry')).toContain(
      `**the ${buildEligibility({ person }).route} route**`,
    );
  });
});

describe('a table lists the cantons of the rules', () => {
  test.each(['B1 / B1', 'B2 / B1'])('language level %s', (levels) => {
    const [, names] = findLine('integration', `| ${levels}`).split('|');
    expect(names.trim()).toBe(
      listCantonNames((rules) => `${rules.spokenLevel} / ${rules.writtenLevel}` === levels),
    );
  });

  test.each([5, 10])('social assistance within %d years', (years) => {
    const [, names] = findLine('integration', `| ${years} years`).split('|');
    expect(names.trim()).toBe(listCantonNames((rules) => rules.assistanceYears === years));
  });
});
