import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../utils/theme/colors';
import { spacing } from '../../utils/theme/metrics';
import type { Destination } from '../navigation/routes';
import { useAppNavigation, useOpenDestination } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { LapseNotice } from '../permits/LapseNotice';
import { RenewalCountdown } from '../permits/RenewalCountdown';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';
import { CPermitProgress } from './CPermitProgress';

interface StateRowProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  tone: Tone;
  destination?: Destination;
}

function StateRow({ icon, tone, destination = { name: 'Permits' }, ...text }: StateRowProps) {
  const openDestination = useOpenDestination();
  return (
    <View style={styles.stateRow}>
      <ListRow
        {...text}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={() => openDestination(destination)}
      />
    </View>
  );
}

function CPermitState() {
  const { t } = useTranslation('translation', { keyPrefix: 'eligibility.cPermit' });
  const { permit, route, residence, profile, today } = useEligibility();
  const futureCPermit = profile.permits.find(
    ({ type, startDate }) => type === 'C' && startDate > today,
  );

  if (permit.current?.type === 'C') {
    const tone = permit.mayHaveLapsed ? 'muted' : 'success';
    return (
      <StateRow
        icon={BadgeCheck}
        tone={tone}
        title={t(permit.mayHaveLapsed ? 'unconfirmedTitle' : 'heldTitle')}
        subtitle={t('heldBody', { date: permit.current.startDate })}
      />
    );
  }
  if (route === 'simplified') {
    return (
      <StateRow
        icon={BadgeCheck}
        tone="success"
        title={t('notNeededTitle')}
        subtitle={t('notNeededBody')}
      />
    );
  }
  if (futureCPermit) {
    return (
      <StateRow
        icon={IdCard}
        tone="info"
        title={t('enteredTitle')}
        subtitle={t('enteredBody', { date: futureCPermit.startDate })}
      />
    );
  }
  if (!residence) {
    return (
      <StateRow
        icon={CalendarPlus}
        tone="neutral"
        title={t('noArrivalTitle')}
        subtitle={t('noArrivalBody')}
        destination={{ name: 'EditAnswer', params: { step: 'arrival' } }}
      />
    );
  }
  const { requestDate } = residence.cPermitCount;
  if (!requestDate)
    return (
      <StateRow icon={IdCard} tone="warning" title={t('needsBTitle')} subtitle={t('needsBBody')} />
    );
  return <CPermitProgress count={residence.cPermitCount} requestDate={requestDate} />;
}

/** Stage 1 of the Path: the way to the C permit, and the countdown of today's permit. */
export function CPermitCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { current, renewal } = useEligibility().permit;
  return (
    <Card>
      <CPermitState />
      <LapseNotice />
      {renewal && (
        <>
          <Divider />
          <RenewalCountdown renewal={renewal} />
        </>
      )}
      {!current && (
        <Button
          isCompact
          variant="secondary"
          label={t('nextStep.addPermit.title')}
          onPress={() => navigation.navigate('PermitForm')}
        />
      )}
      {current?.endDate === null && (
        <Button
          isCompact
          variant="secondary"
          label={t(`eligibility.cPermit.${current.type === 'C' ? 'addCardEndDate' : 'addEndDate'}`)}
          onPress={() => navigation.navigate('PermitForm', { permitId: current.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ stateRow: { marginVertical: -spacing.md } });
