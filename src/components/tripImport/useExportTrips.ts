import { useTranslation } from 'react-i18next';
import { shareFileContent } from '../../utils/files/plaintextFiles';
import { createTripsFile } from '../../utils/trips/formatTripsCsv';
import { useEligibility } from '../people/useEligibility';
import { useBusyAction } from '../runtime/useBusyAction';

/** Shares the current person's trips as a CSV file. */
export function useExportTrips() {
  const { t } = useTranslation();
  const { isBusy, runBusyAction } = useBusyAction();
  const { profile, today } = useEligibility();

  async function exportTrips() {
    if (isBusy) return;
    await runBusyAction(
      ({ services }) => shareFileContent(services, createTripsFile(profile.trips, today)),
      t('tripTransfer.export.failed'),
    );
  }

  return { isExporting: isBusy, exportTrips };
}
