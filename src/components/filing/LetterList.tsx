import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { compareDates } from '../../utils/dates/isoDate';
import { describeReplyState } from '../../utils/filing/letterText';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { DateTile, IconTile } from '../ui/Tile';

interface LetterListProps {
  maxLetterCount?: number;
  /** Rows below the letters. */
  children?: ReactNode;
}

/** The current person's letters, latest first. */
export function LetterList({ maxLetterCount, children }: LetterListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile, today } = useEligibility();
  const letters = [...profile.letters]
    .sort((first, second) => compareDates(second.receivedOn, first.receivedOn))
    .slice(0, maxLetterCount);

  return (
    <>
      <SectionHeader
        title={t('filing.letters.title')}
        action={{
          label: t('filing.letters.add'),
          onPress: () => navigation.navigate('LetterForm'),
        }}
      />
      <RowGroup>
        {letters.map((letter) => (
          <ListRow
            key={letter.id}
            title={letter.summary}
            maxTitleLines={3}
            subtitle={describeReplyState(letter, today)}
            leading={
              <DateTile
                date={letter.receivedOn}
                tone={letter.replyDeadline && !letter.isAnswered ? 'warning' : 'neutral'}
              />
            }
            onPress={() => navigation.navigate('LetterForm', { letterId: letter.id })}
          />
        ))}
        {letters.length === 0 && (
          <ListRow
            title={t('filing.letters.emptyTitle')}
            subtitle={t('filing.letters.emptyBody')}
            leading={<IconTile icon={Mail} />}
          />
        )}
        {children}
      </RowGroup>
    </>
  );
}
