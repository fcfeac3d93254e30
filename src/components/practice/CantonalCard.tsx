import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCantonUrl } from '../../utils/practice/getCantonUrl';
import { useOpenLink } from '../law/useOpenLink';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tile';

function CantonalSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const { canton } = useCurrentPerson();

  function openCanton() {
    onClose();
    if (canton) openLink(getCantonUrl(canton));
    else navigation.navigate('EditAnswer', { step: 'canton' });
  }

  return (
    <Sheet title={t('practice.cantonal.title')} onClose={onClose}>
      <Card>
        <Text>{t('practice.cantonal.body')}</Text>
        <Text preset="bodyStrong">{t('practice.cantonal.advice')}</Text>
      </Card>
      <Button
        icon={canton ? ArrowUpRight : MapPin}
        label={
          canton
            ? t('practice.cantonal.openWebsite', { canton: t(`cantons.${canton}`) })
            : t('practice.cantonal.chooseCanton')
        }
        onPress={openCanton}
      />
    </Sheet>
  );
}

export function CantonalCard() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('practice.cantonal.title')}
          subtitle={t('practice.cantonal.subtitle')}
          leading={<IconTile icon={MapPin} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <CantonalSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
