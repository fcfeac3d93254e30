import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { selectAlertProblem } from '../../utils/store/alertStatus';
import { useAppStore } from '../runtime/useRuntime';
import { useShowToast } from '../ui/OverlayProvider';

/** Reports a problem on whichever screen is open, except a denial, which the user chose. */
export function AlertProblemToast() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const problem = useAppStore(selectAlertProblem);

  useEffect(() => {
    if (problem === null || problem === 'denied') return;
    showToast({ kind: 'error', message: t(`alerts.problems.${problem}.toast`) });
  }, [problem, showToast, t]);

  return null;
}
