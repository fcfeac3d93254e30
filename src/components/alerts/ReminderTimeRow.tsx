import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getReminderTime } from '../../utils/alerts/alertSetting';
import type { ClockTime } from '../../utils/dates/clockTime';
import { updateAlertSetting } from '../../utils/store/alertActions';
import { radius, spacing } from '../../utils/theme/metrics';
import { useNativeComponents } from '../native/nativeComponents';
import { useRunAction } from '../runtime/useRunAction';
import { useAppStore } from '../runtime/useRuntime';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tile';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles } from '../ui/useColors';

export function ReminderTimeRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const runAction = useRunAction();
  const { TimePicker } = useNativeComponents();
  const reminderTime = useAppStore((state) => getReminderTime(state.alertSettings));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('alerts.reminderTime');

  function selectTime(time: ClockTime) {
    setIsPickerOpen(false);
    void runAction((runtime) => updateAlertSetting(runtime, 'dailyQuestions', { time }));
  }

  return (
    <>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: reminderTime })}
        onPress={() => setIsPickerOpen(true)}
      >
        <ListRow
          title={label}
          leading={<IconTile icon={Clock} tone="success" />}
          trailing={
            <View style={styles.pill}>
              <Text preset="bodyMedium">{reminderTime}</Text>
            </View>
          }
        />
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          title={label}
          initialTime={reminderTime}
          onSelect={selectTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.fill,
  },
}));
