import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { buildWidgetDays } from '../../utils/widgets/buildWidgetSnapshot';
import { getWidgetContent } from '../../utils/widgets/widgetContent';
import { WIDGET_KINDS } from '../../utils/widgets/widgetIdentifiers';
import { SNAPSHOT_FUTURE_DAY_COUNT } from '../../utils/widgets/widgetSnapshot';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { useAppStore } from '../runtime/useRuntime';
import { Footnote } from '../ui/Footnote';
import { Introduction } from '../ui/Introduction';
import { Column, Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { WidgetInstructions } from './WidgetInstructions';
import { WidgetPreview } from './WidgetPreview';

const GRID_ROWS = [WIDGET_KINDS.slice(0, 2), WIDGET_KINDS.slice(2)];

export function WidgetsScreen() {
  const { t } = useTranslation();
  const person = useCurrentPerson();
  const state = useAppStore((currentState) => currentState);
  const { people, today } = state;
  const snapshot = { days: buildWidgetDays(state, person, [today]) };
  return (
    <Screen header={<PersonScreenHeader title={t('widgets.title')} />}>
      <Introduction title={t('widgets.headline')} body={t('widgets.lead')} />
      {GRID_ROWS.map((kinds, rowIndex) => (
        <Row key={rowIndex} gap="md" align="stretch">
          {kinds.map((kind) => (
            <Column key={kind} fill>
              <WidgetPreview size="small" content={getWidgetContent(snapshot, kind, today)} />
            </Column>
          ))}
        </Row>
      ))}
      {people.length > 1 && <Footnote icon={Users}>{t('widgets.personNote')}</Footnote>}
      <Footnote icon={Eye}>{t('widgets.privacyNote')}</Footnote>
      <WidgetInstructions />
      <SectionHeader title={t('widgets.wideTitle')} />
      <Column gap="md">
        {WIDGET_KINDS.map((kind) => (
          <WidgetPreview key={kind} size="wide" content={getWidgetContent(snapshot, kind, today)} />
        ))}
      </Column>
      <Footnote icon={CalendarClock}>
        {t('widgets.expiryNote', { count: SNAPSHOT_FUTURE_DAY_COUNT })}
      </Footnote>
    </Screen>
  );
}
