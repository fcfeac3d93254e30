import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { DataExport } from '../../utils/dataExport/exportSchema';
import { countFiles, mergeFileRecords } from '../../utils/dataExport/mergeFileRecords';
import { formatDate } from '../../utils/dates/formatDate';
import { getDisplayName } from '../../utils/people/getDisplayName';
import { useAppStore } from '../runtime/useRuntime';
import { HeroCard } from '../ui/HeroCard';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { RecordCountTable } from './RecordCountTable';

export function ExportPreview({ dataExport }: { dataExport: DataExport }) {
  const { t } = useTranslation('translation', { keyPrefix: 'dataExport.restore' });
  const stored = useAppStore((state) => state);
  const { records, exportedOn } = dataExport;
  const mergedRecords = mergeFileRecords(records, stored);
  const keptFileCount = countFiles(mergedRecords);
  const missingFileCount = mergedRecords.missingFiles.length;
  const [firstName, secondName] = records.people.map((person) =>
    getDisplayName(person, records.people),
  );

  return (
    <>
      <HeroCard>
        <Column gap="xs" accessible>
          <Text preset="secondaryStrong" color="onHero">
            {t('exportedOn')}
          </Text>
          <Text preset="headline" color="onHero">
            {formatDate(exportedOn)}
          </Text>
          <Text preset="bodyMedium" color="onHero">
            {secondName ? t('twoNames', { firstName, secondName }) : firstName}
          </Text>
        </Column>
      </HeroCard>
      {stored.people.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('replacement.title')}
          body={t('replacement.body')}
        />
      )}
      <RecordCountTable exported={records} stored={stored} />
      {keptFileCount > 0 && (
        <Notice
          tone="success"
          icon={Lock}
          title={t('keptFiles.title', { count: keptFileCount })}
          body={t('keptFiles.body')}
        />
      )}
      {missingFileCount > 0 && (
        <Notice
          tone="info"
          icon={Paperclip}
          title={t('missingFiles.title', { count: missingFileCount })}
          body={t('missingFiles.body')}
        />
      )}
    </>
  );
}
