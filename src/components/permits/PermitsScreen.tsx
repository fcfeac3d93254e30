import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useEligibility } from '../people/useEligibility';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { LapseNotice } from './LapseNotice';
import { PermitTimeline } from './PermitTimeline';
import { RenewalCountdown } from './RenewalCountdown';

export function PermitsScreen({ navigation }: ScreenProps<'Permits'>) {
  const { t } = useTranslation();
  const { profile, permit } = useEligibility();
  const addAction = { label: t('permits.add'), onPress: () => navigation.navigate('PermitForm') };

  if (profile.permits.length === 0) {
    return (
      <Screen header={<PersonScreenHeader title={t('permits.title')} />}>
        <EmptyState
          icon={IdCard}
          title={t('permits.empty.title')}
          body={t('permits.empty.body')}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <PersonScreenHeader
          title={t('permits.title')}
          trailing={<IconButton icon={Plus} color="accent" {...addAction} />}
        />
      }
    >
      <LapseNotice />
      {permit.renewal && (
        <Card>
          <RenewalCountdown renewal={permit.renewal} />
        </Card>
      )}
      <SectionHeader title={t('permits.historyTitle')} />
      <PermitTimeline />
    </Screen>
  );
}
