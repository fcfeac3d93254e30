import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useRunAction, type Action } from '../../runtime/useRunAction';

interface SaveOptions {
  /** Defaults to going back. */
  close?: () => void;
}

export interface FormExit {
  /** Runs `action` once, however often it is called, and closes the screen if it succeeds. */
  saveAndClose: (action: Action, options?: SaveOptions) => Promise<void>;
  isSaved: () => boolean;
}

export function useFormExit(): FormExit {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const statusRef = useRef<'editing' | 'saving' | 'saved'>('editing');

  async function saveAndClose(action: Action, { close = navigation.goBack }: SaveOptions = {}) {
    if (statusRef.current !== 'editing') return;
    statusRef.current = 'saving';
    const hasSucceeded = await runAction(action);
    statusRef.current = hasSucceeded ? 'saved' : 'editing';
    if (hasSucceeded && navigation.isFocused()) close();
  }

  return { saveAndClose, isSaved: () => statusRef.current === 'saved' };
}
