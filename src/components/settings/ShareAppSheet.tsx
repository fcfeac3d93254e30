import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../runtime/useRunAction';
import { Button } from '../ui/Button';
import { Footnote } from '../ui/Footnote';
import { Sheet } from '../ui/Sheet';
import { BrandCard } from './BrandCard';

export function ShareAppSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const message = t('about.share.message');

  async function shareMessage() {
    const hasSucceeded = await runAction(
      ({ services }) => services.shareText(message),
      t('about.share.failed'),
    );
    if (hasSucceeded) onClose();
  }

  return (
    <Sheet title={t('about.share.title')} onClose={onClose}>
      <BrandCard body={message} />
      <Footnote>{t('about.share.note')}</Footnote>
      <Button icon={Share} label={t('about.share.send')} onPress={() => void shareMessage()} />
    </Sheet>
  );
}
