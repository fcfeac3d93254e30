import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../utils/theme/metrics';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { TILE_SIZE } from '../ui/Tile';
import { PassportCover } from './PassportCover';

export function PassportCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        title={t('passport.card.title')}
        subtitle={t('passport.card.body')}
        leading={
          <View style={styles.cover}>
            <PassportCover width={TILE_SIZE} />
          </View>
        }
        onPress={() => navigation.navigate('Passport')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  cover: { marginVertical: spacing.xs, transform: [{ rotate: '-4deg' }] },
});
