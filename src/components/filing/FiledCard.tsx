import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../utils/dates/formatDate';
import { countDaysBetween, type IsoDate } from '../../utils/dates/isoDate';
import { formatNumber } from '../../utils/i18n/formatNumber';
import { joinDetails } from '../../utils/i18n/joinDetails';
import { SEM_ROUTE_URLS } from '../../utils/law/authorityUrls';
import { spacing } from '../../utils/theme/metrics';
import { useOpenLink } from '../law/useOpenLink';
import { useEligibility } from '../people/useEligibility';
import { Divider } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function FiledCard({ filedDate }: { filedDate: IsoDate }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { profile, route, today } = useEligibility();
  const { filedCanton, decisionDate, decisionOutcome } = profile.person;
  // After a flight west, today can be the day before filedDate.
  const dayCount = Math.max(0, countDaysBetween(filedDate, decisionDate ?? today));

  return (
    <HeroCard color={decisionOutcome === 'approved' ? 'hero' : 'heroFiled'}>
      <Row justify="space-between" wrap>
        <Text preset="bodyStrong" color="onHero" role="heading">
          {t(`filing.card.titles.${decisionOutcome ?? 'pending'}`)}
        </Text>
        <Text preset="secondary" color="onHero">
          {joinDetails(
            filedCanton && t(`cantons.${filedCanton}`),
            !decisionDate && formatDate(filedDate),
          )}
        </Text>
      </Row>
      <Figure
        isOnHero
        preset="figure"
        value={formatNumber(dayCount)}
        unit={t(`filing.card.${decisionDate ? 'untilDecision' : 'sinceFiling'}`, {
          count: dayCount,
        })}
      />
      <Text preset="secondary" color="onHero">
        {decisionOutcome && decisionDate
          ? t(`filing.card.${decisionOutcome}`, { date: decisionDate })
          : t(`filing.card.pending.${route}`)}
      </Text>
      <Divider color="onHeroFaint" />
      <Touchable role="link" onPress={() => openLink(SEM_ROUTE_URLS[route])} style={styles.link}>
        <Row justify="space-between">
          <Text preset="secondaryStrong" color="onHero">
            {t('filing.card.authority')}
          </Text>
          <Icon icon={ArrowUpRight} color="onHero" />
        </Row>
      </Touchable>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.md } });
