import { useTranslation } from 'react-i18next';
import { LAW_ARTICLES } from '../../utils/law/lawArticles';
import { updatePerson } from '../../utils/store/personActions';
import { ArticleRow } from '../law/ArticleRow';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { useRunAction } from '../runtime/useRunAction';
import { RowGroup } from '../ui/Card';
import { Introduction } from '../ui/Introduction';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';

const QUALIFYING_GROUPS = ['integration', 'spouse', 'treaty', 'practice'] as const;

export function EarlyCPermitScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'eligibility.early' });
  const person = useCurrentPerson();
  const runAction = useRunAction();
  return (
    <Screen header={<PersonScreenHeader title={t('header')} />}>
      <Introduction title={t('title')} body={t('body')} />
      <RowGroup>
        <SwitchRow
          title={t('toggle')}
          value={person.hasEarlyCEligibility}
          onChange={(hasEarlyCEligibility) =>
            runAction((runtime) => updatePerson(runtime, person.id, { hasEarlyCEligibility }))
          }
        />
      </RowGroup>
      <SectionHeader title={t('groupsTitle')} />
      <RowGroup>
        {QUALIFYING_GROUPS.map((group) => (
          <ListRow
            key={group}
            title={t(`groups.${group}.title`)}
            subtitle={t(`groups.${group}.body`)}
          />
        ))}
      </RowGroup>
      <Notice tone="info" title={t('studyTitle')} body={t('studyBody')} />
      <ArticleRow article={LAW_ARTICLES.cPermit} />
    </Screen>
  );
}
