import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { TripExportRow, TripImportRow } from '../tripImport/TripTransferRows';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { IconTile } from '../ui/Tile';
import { useColors } from '../ui/useColors';
import { ExportSheet } from './ExportSheet';
import { useDeleteAllData } from './useDeleteAllData';

export function DataSection() {
  const { t } = useTranslation('translation', { keyPrefix: 'dataExport' });
  const colors = useColors();
  const navigation = useAppNavigation();
  const { profile } = useEligibility();
  const { isDeleting, confirmDeletion } = useDeleteAllData();
  const [isExportSheetOpen, setIsExportSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader title={t('sectionTitle')} />
      <RowGroup>
        <ListRow
          title={t('export.title')}
          subtitle={t('export.subtitle')}
          leading={<IconTile icon={FileDown} tone="info" />}
          onPress={() => setIsExportSheetOpen(true)}
        />
        <ListRow
          title={t('restore.title')}
          subtitle={t('restore.subtitle')}
          leading={<IconTile icon={ArchiveRestore} tone="success" />}
          onPress={() => navigation.navigate('Restore')}
        />
        <TripImportRow />
        {profile.trips.length > 0 && <TripExportRow />}
        <ListRow
          title={t('deleteAll.title')}
          subtitle={t('deleteAll.subtitle')}
          leading={<IconTile icon={Trash} tone="accent" />}
          trailing={
            isDeleting ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined
          }
          onPress={isDeleting ? undefined : confirmDeletion}
        />
      </RowGroup>
      {isExportSheetOpen && <ExportSheet onClose={() => setIsExportSheetOpen(false)} />}
    </>
  );
}
