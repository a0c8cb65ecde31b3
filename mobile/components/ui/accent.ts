import { createContext, useContext } from 'react';
import { colors } from '@/constants/theme';

export const AccentContext = createContext<string>(colors.primary);

/** The colour of the section that this component is drawn in. */
export function useAccent(): string {
  return useContext(AccentContext);
}
