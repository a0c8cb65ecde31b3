import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** True on a tablet or a desk browser, where there is room for a side rail and two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
