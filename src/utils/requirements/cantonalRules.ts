import type { IsoDate } from '../dates/isoDate';
import type { CantonCode } from '../people/cantons';
import type { NaturalisationRoute } from '../people/person';

interface IntegrationRules {
  spokenLevel: string;
  writtenLevel: string;
  /** The look-back period for social assistance. */
  assistanceYears: number;
}

// SCO 6(1) and 7(3)
const FEDERAL_RULES: IntegrationRules = {
  spokenLevel: 'B1',
  writtenLevel: 'A2',
  assistanceYears: 3,
};

// Federal Council dispatch of 2025-11-05, BBl 2025 3372, notes 93 to 98.
const STRICTER_RULES: Partial<Record<CantonCode, Partial<IntegrationRules>>> = {
  AG: { assistanceYears: 10 },
  AR: { writtenLevel: 'B1' },
  BE: { assistanceYears: 10 },
  BL: { writtenLevel: 'B1', assistanceYears: 5 },
  GR: { assistanceYears: 10 },
  NW: { spokenLevel: 'B2', writtenLevel: 'B1', assistanceYears: 5 },
  SG: { writtenLevel: 'B1' },
  SZ: { spokenLevel: 'B2', writtenLevel: 'B1', assistanceYears: 5 },
  TG: { spokenLevel: 'B2', writtenLevel: 'B1', assistanceYears: 5 },
  TI: { assistanceYears: 10 },
  UR: { assistanceYears: 5 },
  ZG: { spokenLevel: 'B2', writtenLevel: 'B1', assistanceYears: 5 },
};

/** Cantonal additions apply to the ordinary route only, SCA 20. */
export function getIntegrationRules(
  canton: CantonCode | null,
  route: NaturalisationRoute,
): IntegrationRules {
  return canton && route === 'ordinary'
    ? { ...FEDERAL_RULES, ...STRICTER_RULES[canton] }
    : FEDERAL_RULES;
}

/** The source of each canton's minimum residence. `versionDate` is null for an undated copy. */
export const CANTONAL_RESIDENCE_SOURCES: Record<
  CantonCode,
  { reference: string; versionDate: IsoDate | null }
> = {
  AG: { reference: '121.200 § 4', versionDate: '2024-07-01' },
  AI: { reference: '141.000 Art. 1', versionDate: '2015-04-26' },
  AR: { reference: '121.1 Art. 4', versionDate: '2013-01-01' },
  BE: { reference: '121.1 Art. 11', versionDate: '2026-09-01' },
  BL: { reference: '110 § 8', versionDate: '2018-01-01' },
  BS: { reference: '121.100 § 3', versionDate: '2026-07-01' },
  FR: { reference: '114.1.1 Art. 9', versionDate: '2024-01-01' },
  GE: { reference: 'A 4 05 Art. 17', versionDate: '2025-06-01' },
  GL: { reference: 'I C/12/2 Art. 8', versionDate: '2023-01-01' },
  GR: { reference: '130.100 Art. 4', versionDate: '2026-01-01' },
  JU: { reference: '141.1 Art. 3', versionDate: null },
  LU: { reference: 'No. 2 §§ 17, 18', versionDate: '2018-01-01' },
  NE: { reference: '131.0 Art. 14', versionDate: '2026-01-01' },
  NW: { reference: '121.1 Art. 6', versionDate: '2026-01-01' },
  OW: { reference: '111.2 Art. 5', versionDate: '2023-09-01' },
  SG: { reference: '121.1 Art. 9', versionDate: '2018-01-01' },
  SH: { reference: '141.100 Art. 7', versionDate: '2023-01-01' },
  SO: { reference: '112.11 §§ 14, 18', versionDate: '2024-01-01' },
  SZ: { reference: '110.100 § 3', versionDate: '2015-01-01' },
  TG: { reference: '141.1 § 4', versionDate: '2018-01-01' },
  TI: { reference: '141.100 Art. 12, 13', versionDate: null },
  UR: { reference: '1.4121 Art. 4', versionDate: '2018-01-01' },
  VD: { reference: '141.11 Art. 12, 13', versionDate: '2018-01-01' },
  VS: { reference: '141.1 Art. 3', versionDate: '2013-01-01' },
  ZG: { reference: '121.3 § 10', versionDate: '2025-01-01' },
  ZH: { reference: 'zh.ch', versionDate: '2026-09-15' },
};
