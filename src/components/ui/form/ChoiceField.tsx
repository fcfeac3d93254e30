import { ChoiceCard } from '../ChoiceCard';
import { Column } from '../Layout';
import type { Option } from '../OptionSheet';
import { FieldError } from './FieldError';
import { useFieldContext } from './formContexts';

/** One card per option. `label` is read by screen readers. */
export function ChoiceField<T>({ label, options }: { label: string; options: Option<T>[] }) {
  const field = useFieldContext<T | null>();
  return (
    <Column gap="md" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceCard
          key={String(option.value)}
          option={option}
          isSelected={option.value === field.state.value}
          onPress={() => field.handleChange(option.value)}
        />
      ))}
      <FieldError />
    </Column>
  );
}
