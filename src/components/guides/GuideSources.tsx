import { useTranslation } from 'react-i18next';
import type { Guide } from '../../utils/guides/guides';
import { useOpenLink } from '../law/useOpenLink';
import { RowGroup } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

export function GuideSources({ guide }: { guide: Guide }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <>
      <SectionHeader title={t('guides.sources')} />
      <RowGroup>
        {guide.sources.map(({ title, detail, url }) => (
          <ListRow
            key={title}
            role="link"
            title={title}
            subtitle={detail}
            onPress={url ? () => openLink(url) : undefined}
          />
        ))}
      </RowGroup>
      <Footnote>{t('guides.checkNote', { date: guide.checkedOn })}</Footnote>
      <Footnote>{t('common.disclaimer')}</Footnote>
    </>
  );
}
