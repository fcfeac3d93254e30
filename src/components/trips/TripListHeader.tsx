import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useExportTrips } from '../tripImport/useExportTrips';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { LongestAbsenceCard } from './LongestAbsenceCard';

export function TripListHeader() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isExporting, exportTrips } = useExportTrips();
  return (
    <Column gap="md">
      <LongestAbsenceCard />
      <Row wrap>
        <Button
          isCompact
          variant="surface"
          icon={FileSpreadsheet}
          label={t('tripTransfer.import.title')}
          onPress={() => navigation.navigate('TripImport')}
        />
        <Button
          isCompact
          variant="surface"
          icon={Share}
          label={t('tripTransfer.export.title')}
          isBusy={isExporting}
          onPress={exportTrips}
        />
      </Row>
    </Column>
  );
}
