import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { LetterTile } from './Tile';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
  description?: string;
  /** One or two characters, shown in a tile. */
  letters?: string;
  /** Shown in a sheet in place of `letters`. */
  leading?: ReactNode;
}

interface OptionSheetProps<T> {
  title: string;
  options: Option<T>[];
  value: T | null;
  onSelect: (value: T) => void;
  onClose: () => void;
  /** Shown below the options. */
  children?: ReactNode;
}

/** A sheet that closes when one of `options` is picked. */
export function OptionSheet<T>({
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<T>) {
  function selectOption(option: Option<T>) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map((option) => (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => selectOption(option)}
            >
              <ListRow
                title={option.label}
                subtitle={option.description}
                leading={option.letters ? <LetterTile letters={option.letters} /> : option.leading}
                trailing={option.value === value && <Icon icon={Check} color="accent" />}
              />
            </Touchable>
          ))}
        </RowGroup>
      </View>
      {children}
    </Sheet>
  );
}
