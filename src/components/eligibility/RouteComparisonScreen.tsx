import { useTranslation } from 'react-i18next';
import { NATURALISATION_ROUTES, ROUTE_OVERRIDES } from '../../utils/people/person';
import { updatePerson } from '../../utils/store/personActions';
import { MarriageRows } from '../people/AnswerRows';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useEligibility } from '../people/useEligibility';
import { useRunAction } from '../runtime/useRunAction';
import { RowGroup } from '../ui/Card';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Footnote } from '../ui/Footnote';
import { Introduction } from '../ui/Introduction';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { useHasLargeText } from '../ui/useAvailableWidth';
import { RouteSummaryCard } from './RouteSummaryCard';

export function RouteComparisonScreen() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { profile, routeChoice } = useEligibility();
  const { person } = profile;
  const hasLargeText = useHasLargeText();
  const cards = NATURALISATION_ROUTES.map((route) => (
    <RouteSummaryCard key={route} route={route} />
  ));

  return (
    <Screen header={<PersonScreenHeader title={t('routes.title')} />}>
      <Introduction
        title={t(`residence.routes.${routeChoice.route}`)}
        body={`${t(`routes.reasons.${routeChoice.reason}`)}.`}
      />
      {hasLargeText ? cards : <Row align="stretch">{cards}</Row>}
      <Footnote>{t('routes.projectionNote')}</Footnote>
      {routeChoice.reason === 'registeredPartnership' && person.hasSwissSpouse && (
        <Notice
          tone="info"
          title={t('onboarding.maritalStatus.partnerTitle')}
          body={t('onboarding.maritalStatus.partnerBody')}
        />
      )}
      {routeChoice.isSimplifiedOpen && (
        <>
          <SectionHeader title={t('routes.overrideTitle')} />
          <Column gap="md" role="radiogroup" aria-label={t('routes.overrideTitle')}>
            {ROUTE_OVERRIDES.map((routeOverride) => (
              <ChoiceCard
                key={routeOverride}
                option={
                  routeOverride === 'auto'
                    ? { label: t('routes.automatic'), description: t('routes.automaticBody') }
                    : { label: t(`residence.routes.${routeOverride}`) }
                }
                isSelected={routeOverride === person.routeOverride}
                onPress={() =>
                  runAction((runtime) => updatePerson(runtime, person.id, { routeOverride }))
                }
              />
            ))}
          </Column>
        </>
      )}
      <SectionHeader title={t('people.answersTitle')} />
      <RowGroup>
        <MarriageRows person={person} />
      </RowGroup>
    </Screen>
  );
}
