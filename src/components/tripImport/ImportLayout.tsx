import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** The `Screen` of each step of the trip import. */
export function ImportLayout(props: Omit<ComponentProps<typeof Screen>, 'header'>) {
  const { t } = useTranslation();
  return (
    <Screen
      {...props}
      header={<ScreenHeader exit="close" title={t('tripTransfer.import.title')} />}
    />
  );
}
