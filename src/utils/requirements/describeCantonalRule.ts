import { t } from '../i18n/i18n';
import type { CantonCode } from '../people/cantons';
import { CANTONAL_RESIDENCE_SOURCES, getIntegrationRules } from './cantonalRules';
import type { RequirementKind } from './requirement';

/** The requirements to which a canton adds its own rule. */
export const CANTONAL_KINDS: RequirementKind[] = [
  'cantonalResidence',
  'languageSpoken',
  'languageWritten',
  'workEducation',
];

/** `kind` is one of `CANTONAL_KINDS`. */
export function describeCantonalRule(
  kind: RequirementKind,
  canton: CantonCode,
): { rule: string; source: string } {
  if (kind === 'cantonalResidence') {
    const { reference, versionDate: date } = CANTONAL_RESIDENCE_SOURCES[canton];
    return {
      rule: t(`cantonalRules.residence.${canton}`),
      source: date
        ? t('cantonalRules.actSource', { reference, date })
        : t('cantonalRules.undatedActSource', { reference }),
    };
  }
  const { spokenLevel, writtenLevel, assistanceYears } = getIntegrationRules(canton, 'ordinary');
  return {
    rule:
      kind === 'workEducation'
        ? t('cantonalRules.assistance', { count: assistanceYears })
        : t('cantonalRules.language', { spokenLevel, writtenLevel }),
    source: t('cantonalRules.dispatchSource'),
  };
}
