import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shareStatement } from '../../utils/statement/shareStatement';
import type { StatementInput } from '../../utils/statement/statementInput';
import { useRunAction } from '../runtime/useRunAction';

export function useShareStatement() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [isSharing, setIsSharing] = useState(false);

  async function startSharing(input: StatementInput) {
    setIsSharing(true);
    await runAction(({ services }) => shareStatement(services, input), t('statement.share.failed'));
    setIsSharing(false);
  }

  return { isSharing, startSharing };
}
