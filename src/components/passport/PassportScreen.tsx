import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PASSPORT_FACTS_CHECKED_ON, PASSPORT_PORTAL_URL } from '../../utils/passport/passportFacts';
import { radius, spacing } from '../../utils/theme/metrics';
import { useOpenLink } from '../law/useOpenLink';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { RowGroup } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { MutedText } from '../ui/Text';
import { IconTile } from '../ui/Tile';
import { PassportCover } from './PassportCover';
import { PassportFacts } from './PassportFacts';
import { Portrait } from './Portrait';
import { usePassportDetails } from './usePassportDetails';

const COVER_DISPLAY_WIDTH = 248;

export function PassportScreen({ navigation }: ScreenProps<'Passport'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'passport' });
  const openLink = useOpenLink();
  const { name, photoId, photoMimeType } = usePassportDetails();
  const isEmpty = !name && !photoId;

  return (
    <Screen header={<PersonScreenHeader title={t('title')} />}>
      <Column gap="xl" style={styles.figure}>
        <View accessible role="img" aria-label={t('cover.label')} style={styles.cover}>
          <PassportCover width={COVER_DISPLAY_WIDTH} />
        </View>
        <MutedText preset="caption" align="center">
          {t('cover.caption')}
        </MutedText>
      </Column>
      <RowGroup>
        <ListRow
          title={isEmpty ? t('details.emptyTitle') : name || t('details.unnamed')}
          subtitle={t(isEmpty ? 'details.emptyBody' : 'details.body')}
          leading={<Portrait source={photoId} mimeType={photoMimeType} size={60} />}
          onPress={() => navigation.navigate('PassportForm')}
        />
      </RowGroup>
      <PassportFacts />
      <RowGroup>
        <ListRow
          role="link"
          title={t('portal.title')}
          subtitle={t('portal.body')}
          leading={<IconTile icon={Landmark} />}
          onPress={() => openLink(PASSPORT_PORTAL_URL)}
        />
      </RowGroup>
      <Footnote>{t('checkedOn', { date: PASSPORT_FACTS_CHECKED_ON })}</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'center', width: COVER_DISPLAY_WIDTH, paddingVertical: spacing.sm },
  cover: { borderRadius: radius.button, boxShadow: '0 10px 24px rgba(60, 4, 8, 0.3)' },
});
