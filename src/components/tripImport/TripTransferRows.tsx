import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/i18n/joinDetails';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useHeaderName } from '../people/useCurrentPerson';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';
import { useExportTrips } from './useExportTrips';

export function TripImportRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t('tripTransfer.import.title')}
      subtitle={t('tripTransfer.import.subtitle')}
      leading={<IconTile icon={FileSpreadsheet} />}
      onPress={() => navigation.navigate('TripImport')}
    />
  );
}

export function TripExportRow() {
  const { t } = useTranslation();
  const name = useHeaderName();
  const { exportTrips } = useExportTrips();
  return (
    <ListRow
      title={t('tripTransfer.export.title')}
      subtitle={joinDetails(name, t('tripTransfer.export.subtitle'))}
      leading={<IconTile icon={Share} />}
      onPress={exportTrips}
    />
  );
}
