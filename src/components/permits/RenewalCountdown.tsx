import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../utils/dates/isoDate';
import type { PermitRenewal } from '../../utils/permits/permitRenewal';
import { updatePermit } from '../../utils/store/permitActions';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { useRunAction } from '../runtime/useRunAction';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { RenewalDates } from './RenewalDates';

interface RenewalProps {
  renewal: PermitRenewal;
}

function RenewalChip({ renewal: { state, window, isDue } }: RenewalProps) {
  const { t } = useTranslation();
  const { permit, today } = useEligibility();
  if (state === 'renewalFiled')
    return <Chip tone="info" icon={Hourglass} label={t('permits.renewal.renewalFiled')} />;
  if (state === 'expired' || state === 'deadlinePassed') {
    return <Chip tone="accent" icon={TriangleAlert} label={t(`permits.renewal.${state}`)} />;
  }
  if (permit.mayHaveLapsed && !isDue) return <StatusChip status="unknown" />;
  if (!window || !isDue)
    return <Chip tone="success" icon={Check} label={t('permits.renewal.valid')} />;
  const count = countDaysBetween(today, window.deadline);
  return <Chip tone="warning" icon={Clock} label={t('permits.renewal.applyWithin', { count })} />;
}

function RenewalActions({ renewal: { permit } }: RenewalProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const { isRenewalFiled } = permit;
  return (
    <Row wrap>
      <Button
        isCompact
        variant="secondary"
        label={t(isRenewalFiled ? 'permits.renewal.undoFiled' : 'permits.renewal.markFiled')}
        onPress={() =>
          runAction((runtime) => updatePermit(runtime, permit, { isRenewalFiled: !isRenewalFiled }))
        }
      />
      <Button
        isCompact
        variant="secondary"
        label={t('permits.renewal.renewed')}
        onPress={() => navigation.navigate('PermitRenewal', { permitId: permit.id })}
      />
    </Row>
  );
}

/** The content of a card that shows the renewal dates and state of today's permit. */
export function RenewalCountdown({ renewal }: RenewalProps) {
  const { t } = useTranslation();
  const { permit, endDate, state, isDue } = renewal;
  const isCard = permit.type === 'C';
  return (
    <>
      <Row justify="space-between" wrap>
        <Text preset="bodyStrong">
          {isCard ? t('permits.renewal.cardName') : t(`permits.types.${permit.type}.name`)}
        </Text>
        <RenewalChip renewal={renewal} />
      </Row>
      {state === 'expired' ? (
        <Notice
          tone={isCard ? 'warning' : 'accent'}
          title={t(`permits.renewal.${isCard ? 'cardExpiredTitle' : 'expiredTitle'}`)}
          body={t(`permits.renewal.${isCard ? 'cardExpiredBody' : 'expiredBody'}`, {
            date: endDate,
          })}
        />
      ) : (
        <RenewalDates renewal={renewal} />
      )}
      {(isDue || state === 'renewalFiled') && <RenewalActions renewal={renewal} />}
    </>
  );
}
