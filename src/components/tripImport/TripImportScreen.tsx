import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { pickTripFile, readTripText, type TripSource } from '../../utils/trips/readTripSource';
import { MAX_CSV_BYTES } from '../../utils/trips/tripsCsv';
import { useRuntime, useToday } from '../runtime/useRuntime';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { useAppForm } from '../ui/form/useAppForm';
import { useDiscardGuard } from '../ui/form/useDiscardGuard';
import { useFormExit } from '../ui/form/useFormExit';
import { Introduction } from '../ui/Introduction';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ExampleTable } from './ExampleTable';
import { ImportLayout } from './ImportLayout';
import { ImportPreview } from './ImportPreview';

// The input truncates at its maxLength. One character over the limit is refused instead of imported.
const MAX_PASTE_LENGTH = MAX_CSV_BYTES + 1;

export function TripImportScreen() {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const today = useToday();
  const formExit = useFormExit();
  const [source, setSource] = useState<TripSource | null>(null);
  const [isReading, setIsReading] = useState(false);
  const clearSource = () => setSource(null);

  const form = useAppForm({
    schema: v.object({
      text: v.pipe(v.string(), v.nonEmpty(t('tripTransfer.source.pasteRequired'))),
    }),
    initialValues: { text: '' },
    onSubmit: ({ text }) => setSource(readTripText(text, today)),
  });
  useDiscardGuard(form, formExit);

  async function chooseFile() {
    setIsReading(true);
    setSource(await pickTripFile(services, today));
    setIsReading(false);
  }

  if (source?.status === 'parsed') {
    return <ImportPreview parsed={source.parsed} formExit={formExit} onRestart={clearSource} />;
  }
  if (source?.status === 'ambiguous') {
    return (
      <DateOrderQuestion
        example={source.example}
        onAnswer={(dateOrder) => setSource(readTripText(source.text, today, dateOrder))}
        onRestart={clearSource}
      />
    );
  }
  if (source?.status === 'refused') {
    return (
      <ImportLayout>
        <EmptyState
          icon={TriangleAlert}
          title={t(`tripTransfer.refusals.${source.reason}.title`)}
          body={t(`tripTransfer.refusals.${source.reason}.body`)}
          action={{ label: t('common.tryAgain'), onPress: clearSource }}
        />
      </ImportLayout>
    );
  }
  return (
    <ImportLayout footer={<Button label={t('common.continue')} onPress={form.handleSubmit} />}>
      <Introduction title={t('tripTransfer.source.title')} body={t('tripTransfer.source.body')} />
      <Card>
        <ExampleTable />
        <Button
          variant="secondary"
          icon={FileSpreadsheet}
          label={t(isReading ? 'tripTransfer.import.reading' : 'tripTransfer.source.chooseFile')}
          isBusy={isReading}
          onPress={chooseFile}
        />
      </Card>
      <RowGroup>
        <form.AppField name="text">
          {(field) => (
            <field.TextAreaField
              label={t('tripTransfer.source.pasteLabel')}
              placeholder={t('tripTransfer.source.pastePlaceholder')}
              maxLength={MAX_PASTE_LENGTH}
            />
          )}
        </form.AppField>
      </RowGroup>
    </ImportLayout>
  );
}
