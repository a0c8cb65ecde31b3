import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { colors } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, color = colors.secondary }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
