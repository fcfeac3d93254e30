import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Database from 'lucide-react-native/icons/database';
import Globe from 'lucide-react-native/icons/globe';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../ui/Card';
import { Introduction } from '../ui/Introduction';
import { ParagraphRow } from '../ui/ParagraphRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';

const SECTIONS = [
  {
    name: 'stored',
    tone: 'neutral',
    rows: [
      { key: 'stored.records', icon: Database },
      { key: 'stored.files', icon: Lock },
      { key: 'stored.preferences', icon: SlidersHorizontal },
    ],
  },
  {
    name: 'backup',
    tone: 'info',
    rows: [
      { key: 'backup.included', icon: CloudUpload },
      { key: 'backup.excluded', icon: CloudOff },
    ],
  },
  {
    name: 'outside',
    tone: 'accent',
    rows: [
      { key: 'outside.alerts', icon: Bell },
      { key: 'outside.widgets', icon: LayoutGrid },
    ],
  },
  {
    name: 'network',
    tone: 'warning',
    rows: [
      { key: 'network.news', icon: Newspaper },
      { key: 'network.pages', icon: Globe },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'about.privacy' });
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <Introduction title={t('headline')} body={t('lead')} />
      {SECTIONS.map(({ name, tone, rows }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`${name}.heading`)} />
          <RowGroup>
            {rows.map(({ key, icon }) => (
              <ParagraphRow
                key={key}
                icon={icon}
                tone={tone}
                title={t(`${key}.title`)}
                body={t(`${key}.body`)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
