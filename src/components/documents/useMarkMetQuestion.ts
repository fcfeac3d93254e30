import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Requirement } from '../../utils/requirements/listRequirements';
import { isMarkedKind } from '../../utils/requirements/requirement';
import { updateRequirementMark } from '../../utils/store/requirementActions';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useRunAction } from '../runtime/useRunAction';
import { useRequestConfirmation } from '../ui/OverlayProvider';

/** Returns a function that schedules the question for when this screen regains focus. */
export function useMarkMetQuestion({ kind, status, documents }: Requirement) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const requestConfirmation = useRequestConfirmation();
  const attachedIdRef = useRef<string | null>(null);

  const askScheduledQuestion = useEffectEvent(() => {
    const document = documents.find(({ id }) => id === attachedIdRef.current);
    attachedIdRef.current = null;
    if (!document || !isMarkedKind(kind) || status === 'met') return;
    requestConfirmation({
      title: t('documents.markMet.title'),
      body: t('documents.markMet.body', { requirement: t(`requirements.${kind}.name`) }),
      confirmLabel: t('documents.markMet.confirm'),
      confirmVariant: 'primary',
      cancelLabel: t('documents.markMet.cancel'),
      onConfirm: () =>
        runAction((runtime) =>
          updateRequirementMark(runtime, document.personId, kind, { status: 'met' }),
        ),
    });
  });

  useEffect(() => navigation.addListener('focus', () => askScheduledQuestion()), [navigation]);

  return function scheduleQuestion(documentId: string) {
    attachedIdRef.current = documentId;
  };
}
