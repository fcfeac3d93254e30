import { useTranslation } from 'react-i18next';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

/** The app's logo and name above `body`. */
export function BrandCard({ subtitle, body }: { subtitle?: string; body: string }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Column gap="lg">
        <Row gap="md">
          <Logo size={52} />
          <Column fill>
            <Text preset="subtitle" color="onHero">
              {t('common.appName')}
            </Text>
            {Boolean(subtitle) && (
              <Text preset="secondary" color="onHero">
                {subtitle}
              </Text>
            )}
          </Column>
        </Row>
        <Text color="onHero">{body}</Text>
      </Column>
    </HeroCard>
  );
}
