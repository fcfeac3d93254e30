import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeRestoreError } from '../../utils/dataExport/describeRestoreError';
import { pickExport, type PickedExport } from '../../utils/dataExport/pickExport';
import { useRuntime } from '../runtime/useRuntime';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { useColors } from '../ui/useColors';
import { ExportPreview } from './ExportPreview';
import { RestoreButton } from './RestoreButton';

type Selection = { status: 'none' | 'reading' } | PickedExport;

export function RestoreScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'dataExport.restore' });
  const colors = useColors();
  const { services } = useRuntime();
  const [selection, setSelection] = useState<Selection>({ status: 'none' });

  async function chooseFile() {
    const previousSelection = selection;
    setSelection({ status: 'reading' });
    setSelection((await pickExport(services)) ?? previousSelection);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('screenTitle')} />}
      footer={selection.status === 'valid' && <RestoreButton dataExport={selection.dataExport} />}
    >
      {selection.status === 'none' && (
        <EmptyState
          icon={ArchiveRestore}
          title={t('start.title')}
          body={t('start.body')}
          action={{ label: t('chooseFile'), onPress: chooseFile }}
        />
      )}
      {selection.status === 'reading' && (
        <Column fill gap="md" style={styles.progress}>
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <Text color="textMuted" align="center">
            {t('reading')}
          </Text>
        </Column>
      )}
      {selection.status === 'refused' && (
        <EmptyState
          icon={TriangleAlert}
          {...describeRestoreError(selection.error)}
          action={{ label: t('chooseAnotherFile'), onPress: chooseFile }}
        />
      )}
      {selection.status === 'valid' && (
        <>
          <ExportPreview dataExport={selection.dataExport} />
          <TextButton label={t('chooseAnotherFile')} align="center" onPress={chooseFile} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { justifyContent: 'center' } });
