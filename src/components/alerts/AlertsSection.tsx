import { useTranslation } from 'react-i18next';
import { isAlertEnabled } from '../../utils/alerts/alertSetting';
import { EVENT_ALERT_TIME } from '../../utils/alerts/eventAlerts';
import { selectAlertProblem } from '../../utils/store/alertStatus';
import { useAppStore } from '../runtime/useRuntime';
import { RowGroup } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { SectionHeader } from '../ui/SectionHeader';
import { AlertProblemNotice } from './AlertProblemNotice';
import { AlertSwitchRow } from './AlertSwitchRow';
import { ReminderTimeRow } from './ReminderTimeRow';

export function AlertsSection() {
  const { t } = useTranslation();
  const settings = useAppStore((state) => state.alertSettings);
  const problem = useAppStore(selectAlertProblem);
  return (
    <>
      <SectionHeader title={t('alerts.title')} />
      <RowGroup>
        <AlertSwitchRow type="upcoming" />
        <AlertSwitchRow type="letters" />
        <AlertSwitchRow type="dailyQuestions" />
        {isAlertEnabled(settings, 'dailyQuestions') && <ReminderTimeRow />}
        <AlertSwitchRow type="news" />
      </RowGroup>
      {problem ? (
        <AlertProblemNotice problem={problem} />
      ) : (
        <Footnote>{t('alerts.note', { time: EVENT_ALERT_TIME })}</Footnote>
      )}
    </>
  );
}
