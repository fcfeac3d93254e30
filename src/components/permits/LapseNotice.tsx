import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { updatePermit } from '../../utils/store/permitActions';
import { useEligibility } from '../people/useCurrentPerson';
import { useRunAction } from '../runtime/useRunAction';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Renders nothing unless an absence may have lapsed today's permit. */
export function LapseNotice() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { current, mayHaveLapsed, confirmationDate } = useEligibility().permit;
  if (!current || !mayHaveLapsed) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('permits.lapse.title')}
      body={t('permits.lapse.body')}
    >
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
