import { useTranslation } from 'react-i18next';
import { PASSPORT_FEES, VALIDITY_YEARS } from '../../utils/passport/passportFacts';
import { Card, RowGroup } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { MutedText, Text } from '../ui/Text';
import { LetterTile } from '../ui/Tile';

const AGE_GROUPS = ['adult', 'child'] as const;
const APPLICATION_STEPS = ['apply', 'attend', 'receive'] as const;

export function PassportFacts() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('passport.validity.title')} />
      <Card>
        <Row align="flex-start">
          {AGE_GROUPS.map((ageGroup) => (
            <Column key={ageGroup} fill accessible>
              <MutedText>{t(`passport.validity.${ageGroup}`)}</MutedText>
              <Text preset="subtitle">{t('time.years', { count: VALIDITY_YEARS[ageGroup] })}</Text>
            </Column>
          ))}
        </Row>
      </Card>

      <SectionHeader title={t('passport.fees.title')} />
      <RowGroup>
        {PASSPORT_FEES.map(({ product, adult, child }) => (
          <ListRow
            key={product}
            title={t(`passport.fees.${product}`)}
            subtitle={t('passport.fees.childAmount', { amount: child })}
            trailing={
              <Text preset="bodyStrong">{t('passport.fees.amount', { amount: adult })}</Text>
            }
          />
        ))}
      </RowGroup>
      <Footnote>{t('passport.fees.postage')}</Footnote>

      <SectionHeader title={t('passport.application.title')} />
      <RowGroup>
        {APPLICATION_STEPS.map((step, index) => (
          <ListRow
            key={step}
            title={t(`passport.application.${step}.title`)}
            subtitle={t(`passport.application.${step}.body`)}
            leading={<LetterTile letters={String(index + 1)} />}
          />
        ))}
      </RowGroup>

      <SectionHeader title={t('passport.dualCitizenship.title')} />
      <Card>
        <Text>{t('passport.dualCitizenship.body')}</Text>
        <MutedText>{t('passport.dualCitizenship.caveat')}</MutedText>
      </Card>
    </>
  );
}
