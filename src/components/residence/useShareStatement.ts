import { useTranslation } from 'react-i18next';
import { shareStatement } from '../../utils/statement/shareStatement';
import type { StatementInput } from '../../utils/statement/statementInput';
import { useBusyAction } from '../runtime/useBusyAction';

export function useShareStatement() {
  const { t } = useTranslation();
  const { isBusy, runBusyAction } = useBusyAction();

  async function startSharing(input: StatementInput) {
    await runBusyAction(
      ({ services }) => shareStatement(services, input),
      t('statement.share.failed'),
    );
  }

  return { isSharing: isBusy, startSharing };
}
