import Paperclip from 'lucide-react-native/icons/paperclip';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import type { MissingFile } from '../../utils/documents/missingFile';
import { joinDetails } from '../../utils/i18n/joinDetails';
import { getDisplayName } from '../../utils/people/getDisplayName';
import { acknowledgeMissingFiles } from '../../utils/store/fileActions';
import { useRunAction } from '../runtime/useRunAction';
import { useAppStore } from '../runtime/useRuntime';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { IconTile } from '../ui/Tile';

function MissingFileRow({ file }: { file: MissingFile }) {
  const { t } = useTranslation();
  const people = useAppStore((state) => state.people);
  const owner = people.find(({ id }) => id === file.personId);
  const kind = file.requirementKind;
  return (
    <ListRow
      title={file.fileName ?? t('documents.missing.passportPhoto')}
      subtitle={joinDetails(
        kind ? t(`requirements.${kind}.name`) : t('passport.title'),
        people.length > 1 && owner && getDisplayName(owner, people),
      )}
      leading={<IconTile icon={kind ? Paperclip : UserRound} tone="warning" />}
    />
  );
}

/** Lists the files that a backup left out, at every launch until the user closes it. */
export function MissingFilesSheet() {
  const { t } = useTranslation('translation', { keyPrefix: 'documents.missing' });
  const runAction = useRunAction();
  const missingFiles = useAppStore((state) => state.missingFiles);
  const closeSheet = () => runAction(acknowledgeMissingFiles);
  if (missingFiles.length === 0) return null;
  return (
    <Sheet title={t('title')} onClose={closeSheet}>
      <Footnote>{t('body')}</Footnote>
      <RowGroup>
        {missingFiles.map((file) => (
          <MissingFileRow key={file.id} file={file} />
        ))}
      </RowGroup>
      <Button label={t('confirm')} onPress={closeSheet} />
    </Sheet>
  );
}
