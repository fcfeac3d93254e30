import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { formatRelativeDate } from '../../utils/i18n/formatDuration';
import { joinDetails } from '../../utils/i18n/joinDetails';
import { describeUpcomingEvent } from '../../utils/upcomingEvents/describeUpcomingEvent';
import {
  isDeadline,
  listUpcomingEvents,
  UPCOMING_DAYS,
  type UpcomingEvent,
} from '../../utils/upcomingEvents/listUpcomingEvents';
import { getEventDestination } from '../navigation/getEventDestination';
import { useOpenDestination } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { useToday } from '../runtime/useRuntime';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { DateTile, IconTile } from '../ui/Tile';

function EventRow({ event }: { event: UpcomingEvent }) {
  const today = useToday();
  const openDestination = useOpenDestination();
  const { title, detail } = describeUpcomingEvent(event);
  const isOverdue = event.date < today;
  const tone = isDeadline(event) ? 'warning' : 'neutral';
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(detail, formatRelativeDate(event.date, today))}
      subtitleColor={isOverdue ? 'accent' : 'textMuted'}
      leading={<DateTile date={event.date} tone={isOverdue ? 'accent' : tone} />}
      onPress={() => openDestination(getEventDestination(event))}
    />
  );
}

export function UpcomingSection() {
  const { t } = useTranslation();
  const events = listUpcomingEvents(useEligibility());
  return (
    <>
      <SectionHeader title={t('upcoming.title')} />
      <RowGroup>
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
        {events.length === 0 && (
          <ListRow
            title={t('upcoming.emptyTitle', { count: UPCOMING_DAYS })}
            subtitle={t('upcoming.emptyBody')}
            leading={<IconTile icon={CalendarCheck} tone="success" />}
          />
        )}
      </RowGroup>
    </>
  );
}
