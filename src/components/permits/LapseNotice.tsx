import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { updatePermit } from '../../utils/store/permitActions';
import { useEligibility } from '../people/useEligibility';
import { useRunAction } from '../runtime/useRunAction';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Renders nothing unless an absence may have lapsed today's permit. */
export function LapseNotice() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { current, mayHaveLapsed, confirmationDate, lastSafeReturnDate } = useEligibility().permit;
  if (!current || !mayHaveLapsed) return null;

  const adviceKey = current.type === 'C' ? 'returnOrPreserve' : 'returnBy';
  const text = lastSafeReturnDate
    ? {
        title: t('permits.lapse.avoidableTitle'),
        body: t(`permits.lapse.${adviceKey}`, { date: lastSafeReturnDate }),
      }
    : { title: t('permits.lapse.title'), body: t('permits.lapse.body') };
  return (
    <Notice tone="warning" icon={TriangleAlert} {...text}>
      <Button
        isCompact
        variant="surface"
        label={t('permits.lapse.confirm')}
        onPress={() =>
          runAction((runtime) => updatePermit(runtime, current, { confirmedOn: confirmationDate }))
        }
      />
    </Notice>
  );
}
