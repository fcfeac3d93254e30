import type { CantonCode } from '../people/cantons';

const IRREGULAR_DOMAINS: Partial<Record<CantonCode, string>> = { BL: 'baselland', JU: 'jura' };

/** The home page of the canton's administration. */
export function getCantonUrl(canton: CantonCode): string {
  return `https://www.${IRREGULAR_DOMAINS[canton] ?? canton.toLowerCase()}.ch`;
}
