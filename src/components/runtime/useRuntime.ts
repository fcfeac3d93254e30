import { createContext } from 'react';
import { useStore } from 'zustand';
import type { IsoDate } from '../../utils/dates/isoDate';
import type { AppState, Runtime } from '../../utils/store/runtime';
import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

/** `selector` must return a stable reference: derive new arrays and objects outside it. */
export function useAppStore<T>(selector: (state: AppState) => T): T {
  return useStore(useRuntime().store, selector);
}

export function useToday(): IsoDate {
  return useAppStore((state) => state.today);
}
