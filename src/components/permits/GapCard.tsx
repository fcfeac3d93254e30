import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../../utils/dates/formatDate';
import { addDays } from '../../utils/dates/isoDate';
import { findPermitOn, sortPermits, type Permit } from '../../utils/permits/permit';
import type { PermitGap } from '../../utils/permits/permitGaps';
import { updatePermit } from '../../utils/store/permitActions';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useRunAction } from '../runtime/useRunAction';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';

/** Names a gap between `permits` and offers the three ways to fill it. */
export function GapCard({ gap, permits }: { gap: PermitGap; permits: readonly Permit[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const { startDate } = gap;
  const previousPermit = findPermitOn(permits, startDate);
  const nextPermit = sortPermits(permits).find((permit) => permit.startDate > startDate);
  // Without a next permit the gap is still open, and the user has to supply its end.
  const endDate = nextPermit && addDays(nextPermit.startDate, -1);

  async function extendAdjacentPermit() {
    if (previousPermit && endDate)
      await runAction((runtime) => updatePermit(runtime, previousPermit, { endDate }));
    else if (previousPermit) navigation.navigate('PermitRenewal', { permitId: previousPermit.id });
    else if (nextPermit)
      await runAction((runtime) => updatePermit(runtime, nextPermit, { startDate }));
  }

  const actions = [
    { label: t('permits.gap.renewed'), onPress: extendAdjacentPermit },
    {
      label: t('permits.gap.another'),
      onPress: () => navigation.navigate('PermitForm', { startDate, endDate }),
    },
    {
      label: t('permits.gap.abroad'),
      onPress: () => navigation.navigate('TripForm', { startDate, endDate, kind: 'deregistered' }),
    },
  ];
  return (
    <Notice
      tone="warning"
      title={t('permits.gap.title', { dateRange: formatDateRange(startDate, gap.endDate) })}
      body={t('permits.gap.assumed', {
        count: gap.assumedDays,
        permit: t(`permits.types.${gap.assumedType}.withArticle`),
      })}
    >
      <Column gap="sm">
        {actions.map((action) => (
          <Button key={action.label} isCompact variant="surface" {...action} />
        ))}
      </Column>
    </Notice>
  );
}
