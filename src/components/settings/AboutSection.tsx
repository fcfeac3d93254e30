import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { IconTile } from '../ui/Tile';
import { ShareAppSheet } from './ShareAppSheet';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader title={t('about.sectionTitle')} />
      <RowGroup>
        <ListRow
          title={t('about.share.title')}
          subtitle={t('about.share.subtitle')}
          leading={<IconTile icon={Share} tone="accent" />}
          onPress={() => setIsShareSheetOpen(true)}
        />
        <ListRow
          title={t('about.privacy.title')}
          subtitle={t('about.privacy.subtitle')}
          leading={<IconTile icon={Lock} tone="success" />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title={t('about.title')}
          subtitle={t('about.subtitle')}
          leading={<IconTile icon={Info} tone="info" />}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      {isShareSheetOpen && <ShareAppSheet onClose={() => setIsShareSheetOpen(false)} />}
    </>
  );
}
