import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shareFileContent } from '../../utils/files/plaintextFiles';
import { createTripsFile } from '../../utils/trips/formatTripsCsv';
import { useEligibility } from '../people/useEligibility';
import { useRunAction } from '../runtime/useRunAction';

/** Shares the current person's trips as a CSV file. */
export function useExportTrips() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { profile, today } = useEligibility();
  const [isExporting, setIsExporting] = useState(false);

  async function exportTrips() {
    if (isExporting) return;
    setIsExporting(true);
    await runAction(
      ({ services }) => shareFileContent(services, createTripsFile(profile.trips, today)),
      t('tripTransfer.export.failed'),
    );
    setIsExporting(false);
  }

  return { isExporting, exportTrips };
}
