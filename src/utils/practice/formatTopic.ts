import { t } from '../i18n/i18n';
import { joinDetails } from '../i18n/joinDetails';
import type { Question } from './question';

/** "Politics · Federal Council". */
export function formatTopic({ chapter, subchapter }: Question): string {
  return joinDetails(t(`practice.chapters.${chapter}.en`), t(`practice.subchapters.${subchapter}`));
}
