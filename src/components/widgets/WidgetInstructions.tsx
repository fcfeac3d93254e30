import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../runtime/useRuntime';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { LetterTile } from '../ui/Tile';

const LOCATIONS_BY_PLATFORM = { ios: ['iosHome', 'iosLock'], android: ['androidHome'] } as const;
const STEPS = ['open', 'find', 'add'] as const;

export function WidgetInstructions() {
  const { t } = useTranslation();
  const { widgetPlatform } = useRuntime().services;
  return LOCATIONS_BY_PLATFORM[widgetPlatform].map((location) => (
    <Fragment key={location}>
      <SectionHeader title={t(`widgets.instructions.${location}.title`)} />
      <RowGroup>
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            title={t(`widgets.instructions.${location}.${step}`)}
            leading={<LetterTile letters={String(index + 1)} />}
          />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
