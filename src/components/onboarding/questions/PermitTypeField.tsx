import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermitType } from '../../../utils/permits/permit';
import { describePermitWeight } from '../../../utils/permits/permitText';
import { listPermitOptions } from '../../permits/permitOptions';
import { ChoiceCard } from '../../ui/ChoiceCard';
import { FieldError } from '../../ui/form/FieldError';
import { useFieldContext } from '../../ui/form/formContexts';
import { Column } from '../../ui/Layout';
import { OptionSheet } from '../../ui/OptionSheet';

const COMMON_TYPES: PermitType[] = ['B', 'C'];

/** B and C as cards, and the rarer types behind a third card. */
export function PermitTypeField() {
  const { t } = useTranslation();
  const field = useFieldContext<PermitType | null>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherOptions = listPermitOptions().filter(({ value }) => !COMMON_TYPES.includes(value));
  const selectedOtherOption = otherOptions.find(({ value }) => value === field.state.value);
  const promptOption = {
    label: t('onboarding.permit.another'),
    description: t('onboarding.permit.anotherTypes'),
    letters: '…',
  };

  return (
    <Column gap="md" role="radiogroup" aria-label={t('permits.form.type')}>
      {COMMON_TYPES.map((type) => (
        <ChoiceCard
          key={type}
          option={{
            label: t(`permits.types.${type}.description`),
            description: describePermitWeight(type),
            letters: type,
          }}
          isSelected={type === field.state.value}
          onPress={() => field.handleChange(type)}
        />
      ))}
      <ChoiceCard
        option={selectedOtherOption ?? promptOption}
        isSelected={selectedOtherOption !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <FieldError />
      {isSheetOpen && (
        <OptionSheet
          title={promptOption.label}
          options={otherOptions}
          value={field.state.value}
          onSelect={field.handleChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
