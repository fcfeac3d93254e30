import type { ComponentProps } from 'react';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useHeaderName } from './useCurrentPerson';

/** The header of a screen that belongs to the current person, who is named if there are two. */
export function PersonScreenHeader(props: Omit<ComponentProps<typeof ScreenHeader>, 'subtitle'>) {
  return <ScreenHeader {...props} subtitle={useHeaderName()} />;
}
