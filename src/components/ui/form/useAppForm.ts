import { createFormHook } from '@tanstack/react-form';
import { useState } from 'react';
import * as v from 'valibot';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { fieldContext, formContext } from './formContexts';
import { SelectField } from './SelectField';
import { SwitchField } from './SwitchField';
import { TextAreaField } from './TextAreaField';
import { TextField } from './TextField';

const formHook = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { ChoiceField, DateField, SelectField, SwitchField, TextAreaField, TextField },
  formComponents: {},
});

export const { withFieldGroup } = formHook;

interface AppFormOptions<Values, Output> {
  schema: v.GenericSchema<Values, Output>;
  /** Read once, when the form mounts. */
  initialValues: NoInfer<Values>;
  onSubmit: (output: Output) => unknown;
}

/** A form that validates against `schema` on every change and submits the schema's output. */
export function useAppForm<Values, Output>({
  schema,
  initialValues,
  onSubmit,
}: AppFormOptions<Values, Output>) {
  const [defaultValues] = useState<Values>(initialValues);

  function submitIfValid({ value }: { value: Values }) {
    const result = v.safeParse(schema, value);
    return result.success ? onSubmit(result.output) : undefined;
  }

  return formHook.useAppForm({
    defaultValues,
    validators: { onChange: schema },
    canSubmitWhenInvalid: true,
    onSubmit: submitIfValid,
    // TanStack Form keeps the errors of removed list items, so the schema alone decides.
    onSubmitInvalid: submitIfValid,
  });
}
