import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';

interface ListActionsProps {
  itemCount: number;
  onAdd: () => void;
  onRemove: (index: number) => void;
}

/** Adds an item to a question's list, or removes its last one. One item always remains. */
export function ListActions({ itemCount, onAdd, onRemove }: ListActionsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Button
        isCompact
        variant="secondary"
        icon={Plus}
        label={t('onboarding.addAnother')}
        onPress={onAdd}
      />
      {itemCount > 1 && (
        <Button
          isCompact
          variant="secondary"
          icon={Minus}
          label={t('onboarding.removeLast')}
          onPress={() => onRemove(itemCount - 1)}
        />
      )}
    </Row>
  );
}
