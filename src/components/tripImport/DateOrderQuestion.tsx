import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { formatDate } from '../../utils/dates/formatDate';
import type { DateExample } from '../../utils/trips/detectDateOrder';
import { DATE_ORDERS, type DateOrder } from '../../utils/trips/parseDateCell';
import { Button } from '../ui/Button';
import { useAppForm } from '../ui/form/useAppForm';
import { Introduction } from '../ui/Introduction';
import { TextButton } from '../ui/TextButton';
import { ImportLayout } from './ImportLayout';

interface DateOrderQuestionProps {
  example: DateExample;
  onAnswer: (dateOrder: DateOrder) => void;
  onRestart: () => void;
}

export function DateOrderQuestion({ example, onAnswer, onRestart }: DateOrderQuestionProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: v.object({
      dateOrder: v.pipe(
        v.nullable(v.string()),
        v.picklist(DATE_ORDERS, t('validation.answerRequired')),
      ),
    }),
    initialValues: { dateOrder: null },
    onSubmit: ({ dateOrder }) => onAnswer(dateOrder),
  });
  const title = t('tripTransfer.dateOrder.title');
  const { rowNumber, cell } = example;
  const options = DATE_ORDERS.map((value) => {
    const date = example[value];
    return {
      value,
      label: t(`tripTransfer.dateOrder.${value}`),
      description: date ? formatDate(date) : t('tripTransfer.dateOrder.noDate'),
    };
  });

  return (
    <ImportLayout footer={<Button label={t('common.continue')} onPress={form.handleSubmit} />}>
      <Introduction title={title} body={t('tripTransfer.dateOrder.body', { rowNumber, cell })} />
      <form.AppField name="dateOrder">
        {(field) => <field.ChoiceField label={title} options={options} />}
      </form.AppField>
      <TextButton label={t('tripTransfer.import.startAgain')} align="center" onPress={onRestart} />
    </ImportLayout>
  );
}
