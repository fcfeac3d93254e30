import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/dates/formatDate';
import { countDaysBetween } from '../../utils/dates/isoDate';
import { listUnansweredLetters, type UnansweredLetter } from '../../utils/filing/letter';
import { formatReplyCountdown } from '../../utils/filing/letterText';
import { formatRelativeDate } from '../../utils/i18n/formatDuration';
import { joinDetails } from '../../utils/i18n/joinDetails';
import { saveLetter } from '../../utils/store/letterActions';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useEligibility } from '../people/useEligibility';
import { useRunAction } from '../runtime/useRunAction';
import { useToday } from '../runtime/useRuntime';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { IconTile } from '../ui/Tile';
import { LetterList } from './LetterList';

function ReplyNotice({ letter }: { letter: UnansweredLetter }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const remainingDays = countDaysBetween(useToday(), letter.replyDeadline);
  return (
    <Notice
      tone={remainingDays < 0 ? 'accent' : 'warning'}
      icon={Clock}
      title={formatReplyCountdown(remainingDays)}
      body={letter.summary}
    >
      <Button
        isCompact
        variant="surface"
        label={t('filing.letters.markAnswered')}
        onPress={() => runAction((runtime) => saveLetter(runtime, { ...letter, isAnswered: true }))}
      />
    </Notice>
  );
}

export function FilingScreen({ navigation }: ScreenProps<'Filing'>) {
  const { t } = useTranslation();
  const { profile, today } = useEligibility();
  const { filedDate, filedCanton, decisionDate, decisionOutcome } = profile.person;
  const header = <PersonScreenHeader title={t('filing.title')} />;
  const openFilingForm = () => navigation.navigate('FilingForm');

  if (!filedDate && profile.letters.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Send}
          title={t('filing.empty.title')}
          body={t('filing.empty.body')}
          action={{ label: t('filing.markFiled'), onPress: openFilingForm }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {listUnansweredLetters(profile.letters).map((letter) => (
        <ReplyNotice key={letter.id} letter={letter} />
      ))}
      <RowGroup>
        <ListRow
          title={filedDate ? t('people.filedOn', { date: filedDate }) : t('filing.markFiled')}
          subtitle={
            filedDate &&
            joinDetails(
              filedCanton && t(`cantons.${filedCanton}`),
              formatRelativeDate(filedDate, today),
            )
          }
          leading={<IconTile icon={Send} tone="info" />}
          onPress={openFilingForm}
        />
        {filedDate !== null && (
          <ListRow
            title={t(
              decisionOutcome
                ? `filing.decision.outcomes.${decisionOutcome}`
                : 'filing.decision.pendingTitle',
            )}
            subtitle={decisionDate ? formatDate(decisionDate) : t('filing.decision.prompt')}
            leading={
              <IconTile
                icon={Landmark}
                tone={decisionOutcome === 'approved' ? 'success' : 'neutral'}
              />
            }
            onPress={() => navigation.navigate('DecisionForm')}
          />
        )}
      </RowGroup>
      <LetterList />
      {filedDate !== null && !decisionOutcome && <Footnote>{t('filing.conditionsNote')}</Footnote>}
    </Screen>
  );
}
