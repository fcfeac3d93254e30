import { useTranslation } from 'react-i18next';
import type { ResidenceAssessment } from '../../utils/eligibility/assessResidence';
import { describeSumTerms, type SumLine } from '../../utils/eligibility/describeSumTerms';
import { formatNumber } from '../../utils/i18n/formatNumber';
import { getArticleUrl } from '../../utils/law/lawArticles';
import type { NaturalisationRoute } from '../../utils/people/person';
import { useOpenLink } from '../law/useOpenLink';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function SumRow({ line: { title, detail, value, article } }: { line: SumLine }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const trailing = <Text preset="bodyStrong">{value}</Text>;
  if (!article) return <ListRow title={title} subtitle={detail} trailing={trailing} />;
  return (
    <ListRow
      role="link"
      title={title}
      subtitle={
        <>
          {`${detail} · `}
          <Text preset="secondaryStrong" color="accent">
            {t('law.shortCitation', { number: article.number })}
          </Text>
        </>
      }
      trailing={trailing}
      onPress={() => openLink(getArticleUrl(article))}
    />
  );
}

export function ResidenceSumCard({
  residence,
  route,
}: {
  residence: ResidenceAssessment;
  route: NaturalisationRoute;
}) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {describeSumTerms(residence, route).map((line) => (
        <SumRow key={line.title} line={line} />
      ))}
      <ListRow
        title={t('residence.sum.total')}
        trailing={
          <Text preset="heading">{formatNumber(residence.progress[route].countedDays)}</Text>
        }
      />
    </RowGroup>
  );
}
