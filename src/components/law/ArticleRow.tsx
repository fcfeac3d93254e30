import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { formatArticle, getArticleUrl, type LawArticle } from '../../utils/law/lawArticles';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';
import { useOpenLink } from './useOpenLink';

export function ArticleRow({ article }: { article: LawArticle }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <RowGroup>
      <ListRow
        role="link"
        title={formatArticle(article)}
        subtitle={t('law.readOnFedlex')}
        leading={<IconTile icon={Scale} />}
        onPress={() => openLink(getArticleUrl(article))}
      />
    </RowGroup>
  );
}
