import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';
import { useColors } from '../ui/useColors';

interface ShareControlProps {
  isBusy: boolean;
  onPress: () => void;
}

export function ShareStatementButton({ isBusy, onPress }: ShareControlProps) {
  const { t } = useTranslation();
  const colors = useColors();
  if (isBusy) {
    return (
      <ActivityIndicator accessible aria-label={t('statement.share.busy')} color={colors.accent} />
    );
  }
  return (
    <IconButton icon={Share} color="accent" label={t('statement.share.label')} onPress={onPress} />
  );
}

export function ShareStatementRow({ isBusy, onPress }: ShareControlProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <RowGroup>
      <ListRow
        title={t('statement.share.title')}
        subtitle={t(isBusy ? 'statement.share.busy' : 'statement.share.body')}
        leading={<IconTile icon={FileText} tone="info" />}
        trailing={
          isBusy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon icon={Share} color="accent" />
          )
        }
        onPress={isBusy ? undefined : onPress}
      />
    </RowGroup>
  );
}
