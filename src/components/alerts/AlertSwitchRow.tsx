import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Mail from 'lucide-react-native/icons/mail';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { isAlertEnabled, type AlertType } from '../../utils/alerts/alertSetting';
import { enableAlerts, updateAlertSetting } from '../../utils/store/alertActions';
import { selectAlertProblem } from '../../utils/store/alertStatus';
import { useRunAction } from '../runtime/useRunAction';
import { useAppStore } from '../runtime/useRuntime';
import { SwitchRow } from '../ui/SwitchRow';
import { IconTile } from '../ui/Tile';

const TILES = {
  upcoming: { icon: CalendarClock, tone: 'accent' },
  letters: { icon: Mail, tone: 'info' },
  dailyQuestions: { icon: GraduationCap, tone: 'success' },
  news: { icon: Newspaper, tone: 'neutral' },
  blocked: { icon: BellOff, tone: 'warning' },
} as const;

export function AlertSwitchRow({ type }: { type: AlertType }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const isEnabled = useAppStore((state) => isAlertEnabled(state.alertSettings, type));
  const problem = useAppStore(selectAlertProblem);
  const isBlocked = isEnabled && (problem === 'denied' || problem === 'undetermined');

  function setEnabled(value: boolean) {
    return value
      ? runAction((runtime) => enableAlerts(runtime, type), t('alerts.enableFailed'))
      : runAction((runtime) => updateAlertSetting(runtime, type, { isEnabled: false }));
  }

  return (
    <SwitchRow
      title={t(`alerts.types.${type}.title`)}
      subtitle={t(isBlocked ? `alerts.problems.${problem}.hint` : `alerts.types.${type}.subtitle`)}
      leading={<IconTile {...TILES[isBlocked ? 'blocked' : type]} />}
      value={isEnabled}
      onChange={setEnabled}
    />
  );
}
