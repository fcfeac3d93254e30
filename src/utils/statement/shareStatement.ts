import { shareFileContent } from '../files/plaintextFiles';
import { t } from '../i18n/i18n';
import type { Services } from '../services/services';
import { fontAssets } from '../theme/fonts';
import { buildStatementHtml } from './buildStatementHtml';
import type { EmbeddedFont } from './renderStyles';
import type { StatementInput } from './statementInput';

const FONTS = [
  { family: 'Inter', weight: 400, assetModule: fontAssets.Inter_400Regular },
  { family: 'Inter', weight: 600, assetModule: fontAssets.Inter_600SemiBold },
  { family: 'Inter Tight', weight: 700, assetModule: fontAssets.InterTight_700Bold },
] as const;

// A file name holds 255 bytes, and a code point takes up to four.
const MAX_NAME_CODE_POINTS = 50;

/** Resolves to no fonts if one is unreadable, since the statement is valid in the system's. */
async function loadFonts(services: Services): Promise<EmbeddedFont[]> {
  try {
    return await Promise.all(
      FONTS.map(async ({ family, weight, assetModule }) => ({
        family,
        weight,
        base64: await services.readAssetAsBase64(assetModule),
      })),
    );
  } catch (error) {
    services.logError(error);
    return [];
  }
}

function getBaseName({ eligibility: { profile, today } }: StatementInput): string {
  const name = [...(profile.person.name ?? '')].slice(0, MAX_NAME_CODE_POINTS).join('');
  return [t('statement.title'), name, today].filter(Boolean).join(' ');
}

export async function shareStatement(services: Services, input: StatementInput): Promise<void> {
  const html = buildStatementHtml(input, await loadFonts(services));
  await shareFileContent(services, await services.printToFile(html, getBaseName(input)));
}
