import { t } from '../i18n/i18n';
import {
  countAnswers,
  countCorrectAnswers,
  listUnansweredQuestions,
  type Session,
} from '../practice/session';
import { DEFAULT_CONTENT } from './widgetContent';
import { WIDGET_PALETTES } from './widgetPalettes';
import type { WidgetContent } from './widgetSnapshot';

export function describeDailyQuestions(
  session: Session,
  isTranslationVisible: boolean,
): WidgetContent {
  const answerCount = countAnswers(session);
  const [nextQuestion] = listUnansweredQuestions(session);
  const commonContent = {
    ...DEFAULT_CONTENT,
    title: t('widgets.dailyQuestions.name'),
    progressSegments: session.map((_, index) => (index < answerCount ? 1 : 0)),
    palette: WIDGET_PALETTES.success,
    isPrivate: true,
    url: 'passweg://practice',
  };

  if (!nextQuestion) {
    const score = { value: countCorrectAnswers(session), total: session.length };
    return {
      ...commonContent,
      figure: {
        value: t('widgets.dailyQuestions.score', score),
        unit: t('widgets.dailyQuestions.scoreUnit'),
      },
      headline: t('practice.daily.doneTitle'),
      detail: t('practice.daily.doneBody', score),
      summary: t('practice.daily.doneTitle'),
    };
  }

  const remainingCount = session.length - answerCount;
  const unit = t('widgets.dailyQuestions.remaining', { count: remainingCount });
  return {
    ...commonContent,
    figure: { value: String(remainingCount), unit },
    headline: nextQuestion.promptDe,
    detail: isTranslationVisible ? nextQuestion.promptEn : null,
    summary: `${remainingCount} ${unit}`,
  };
}
