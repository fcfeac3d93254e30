import type { Question } from '../../utils/practice/question';
import { getMaxFontScale } from '../../utils/theme/typography';
import { Column } from '../ui/Layout';
import { GermanText, TranslationText } from './BilingualText';

const MAX_LARGE_PROMPT_LENGTH = 64;

export function QuestionPrompt({ question, isOnHero }: { question: Question; isOnHero?: boolean }) {
  return (
    <Column gap="xs">
      <GermanText
        role="heading"
        preset={question.promptDe.length > MAX_LARGE_PROMPT_LENGTH ? 'heading' : 'subtitle'}
        color={isOnHero ? 'onHero' : 'text'}
        // At a larger scale, German compounds are wider than a small phone.
        maxFontSizeMultiplier={getMaxFontScale('subtitle')}
      >
        {question.promptDe}
      </GermanText>
      <TranslationText
        preset={isOnHero ? 'secondary' : 'body'}
        color={isOnHero ? 'onHero' : 'textMuted'}
      >
        {question.promptEn}
      </TranslationText>
    </Column>
  );
}
