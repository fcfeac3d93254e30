import { SwitchRow } from '../SwitchRow';
import { useFieldContext } from './formContexts';

export function SwitchField({ label, description }: { label: string; description?: string }) {
  const field = useFieldContext<boolean>();
  return (
    <SwitchRow
      title={label}
      subtitle={description}
      value={field.state.value}
      onChange={field.handleChange}
    />
  );
}
