import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Database from 'lucide-react-native/icons/database';
import Globe from 'lucide-react-native/icons/globe';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../ui/Card';
import { Introduction } from '../ui/Introduction';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { StatementRow } from './StatementRow';

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('about.privacy.title')} />}>
      <Introduction title={t('about.privacy.headline')} body={t('about.privacy.lead')} />
      <SectionHeader title={t('about.privacy.stored.heading')} />
      <RowGroup>
        <StatementRow
          icon={Database}
          title={t('about.privacy.stored.records.title')}
          body={t('about.privacy.stored.records.body')}
        />
        <StatementRow
          icon={Lock}
          title={t('about.privacy.stored.files.title')}
          body={t('about.privacy.stored.files.body')}
        />
        <StatementRow
          icon={SlidersHorizontal}
          title={t('about.privacy.stored.preferences.title')}
          body={t('about.privacy.stored.preferences.body')}
        />
      </RowGroup>
      <SectionHeader title={t('about.privacy.backup.heading')} />
      <RowGroup>
        <StatementRow
          icon={CloudUpload}
          tone="info"
          title={t('about.privacy.backup.included.title')}
          body={t('about.privacy.backup.included.body')}
        />
        <StatementRow
          icon={CloudOff}
          tone="info"
          title={t('about.privacy.backup.excluded.title')}
          body={t('about.privacy.backup.excluded.body')}
        />
      </RowGroup>
      <SectionHeader title={t('about.privacy.outside.heading')} />
      <RowGroup>
        <StatementRow
          icon={Bell}
          tone="accent"
          title={t('about.privacy.outside.alerts.title')}
          body={t('about.privacy.outside.alerts.body')}
        />
        <StatementRow
          icon={LayoutGrid}
          tone="accent"
          title={t('about.privacy.outside.widgets.title')}
          body={t('about.privacy.outside.widgets.body')}
        />
      </RowGroup>
      <SectionHeader title={t('about.privacy.network.heading')} />
      <RowGroup>
        <StatementRow
          icon={Newspaper}
          tone="warning"
          title={t('about.privacy.network.news.title')}
          body={t('about.privacy.network.news.body')}
        />
        <StatementRow
          icon={Globe}
          tone="warning"
          title={t('about.privacy.network.pages.title')}
          body={t('about.privacy.network.pages.body')}
        />
      </RowGroup>
    </Screen>
  );
}
