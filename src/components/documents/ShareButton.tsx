import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import type { EvidenceDocument } from '../../utils/documents/evidenceDocument';
import { shareDocument } from '../../utils/store/documentActions';
import { useBusyAction } from '../runtime/useBusyAction';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { MutedText } from '../ui/Text';

export function ShareButton({ document }: { document: EvidenceDocument }) {
  const { t } = useTranslation('translation', { keyPrefix: 'documents.viewer' });
  const { isBusy, runBusyAction } = useBusyAction();

  async function shareCopy() {
    await runBusyAction((runtime) => shareDocument(runtime, document));
  }

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon={Share}
        label={t('share')}
        isBusy={isBusy}
        onPress={shareCopy}
      />
      <MutedText preset="caption" align="center">
        {t('shareNote')}
      </MutedText>
    </Column>
  );
}
