import Check from 'lucide-react-native/icons/check';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { createExportFile } from '../../utils/dataExport/createExportFile';
import { shareFileContent } from '../../utils/files/plaintextFiles';
import { useBusyAction } from '../runtime/useBusyAction';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ParagraphRow } from '../ui/ParagraphRow';
import { Sheet } from '../ui/Sheet';

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('translation', { keyPrefix: 'dataExport.export' });
  const { isBusy, runBusyAction } = useBusyAction();

  async function shareExport() {
    const hasSucceeded = await runBusyAction(
      (runtime) => shareFileContent(runtime.services, createExportFile(runtime)),
      t('failed'),
    );
    // The share sheet does not report whether the file was saved, so no success is announced.
    if (hasSucceeded) onClose();
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <RowGroup>
        <ParagraphRow
          icon={Check}
          tone="success"
          title={t('included.title')}
          body={t('included.body')}
        />
        <ParagraphRow
          icon={ImageOff}
          tone="warning"
          title={t('excluded.title')}
          body={t('excluded.body')}
        />
      </RowGroup>
      <Footnote>{t('storage')}</Footnote>
      <Button icon={Share} label={t('confirm')} isBusy={isBusy} onPress={shareExport} />
    </Sheet>
  );
}
