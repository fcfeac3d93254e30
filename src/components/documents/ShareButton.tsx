import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EvidenceDocument } from '../../utils/documents/evidenceDocument';
import { shareDocument } from '../../utils/store/documentActions';
import { useRunAction } from '../runtime/useRunAction';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { MutedText } from '../ui/Text';

export function ShareButton({ document }: { document: EvidenceDocument }) {
  const { t } = useTranslation('translation', { keyPrefix: 'documents.viewer' });
  const runAction = useRunAction();
  const [isSharing, setIsSharing] = useState(false);

  async function shareCopy() {
    setIsSharing(true);
    await runAction((runtime) => shareDocument(runtime, document));
    setIsSharing(false);
  }

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon={Share}
        label={t('share')}
        isBusy={isSharing}
        onPress={shareCopy}
      />
      <MutedText preset="caption" align="center">
        {t('shareNote')}
      </MutedText>
    </Column>
  );
}
