import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../utils/people/getDisplayName';
import type { Person } from '../../utils/people/person';
import { selectEligibility } from '../../utils/store/selectors';
import type { TripImportPlan } from '../../utils/trips/planTripImport';
import { previewTripImport, type TripImportPreview } from '../../utils/trips/previewTripImport';
import { useAppStore } from '../runtime/useRuntime';
import { ResidenceEffectRows } from '../trips/ResidenceEffectRows';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { MutedText, Text } from '../ui/Text';

function ImportWarnings({ interruptionDates, permitLapseDates }: TripImportPreview) {
  const { t } = useTranslation();
  const interruption = { count: interruptionDates.length, date: interruptionDates[0] };
  const permitLapse = { count: permitLapseDates.length, date: permitLapseDates[0] };
  return (
    <>
      {interruption.count > 0 && (
        <Notice
          tone="accent"
          icon={TriangleAlert}
          title={t('tripTransfer.preview.interruption.title', interruption)}
          body={t('tripTransfer.preview.interruption.body', interruption)}
        />
      )}
      {permitLapse.count > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('trips.warnings.permitLapse.title')}
          body={t('tripTransfer.preview.permitLapse', permitLapse)}
        />
      )}
    </>
  );
}

export function ImportEffectCard({ person, plan }: { person: Person; plan: TripImportPlan }) {
  const { t } = useTranslation();
  const people = useAppStore((state) => state.people);
  const { profile, route, today } = useAppStore((state) => selectEligibility(state, person));
  const preview = useMemo(
    () => previewTripImport(plan, profile, route, today),
    [plan, profile, route, today],
  );
  return (
    <Card>
      {people.length > 1 && <Text preset="bodyStrong">{getDisplayName(person, people)}</Text>}
      {preview ? (
        <>
          <ImportWarnings {...preview} />
          <ResidenceEffectRows
            effect={preview.effect}
            hasOtherPlannedTrips={profile.trips.some(({ startDate }) => startDate > today)}
          />
        </>
      ) : (
        <MutedText>{t('trips.preview.noArrival')}</MutedText>
      )}
    </Card>
  );
}
