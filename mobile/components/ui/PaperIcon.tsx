import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';

const ionicons: Record<string, IconName> = {
  calendar: 'calendar-outline',
  'calendar-blank': 'calendar-outline',
  check: 'checkmark',
  'chevron-down': 'chevron-down',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'clock-outline': 'time-outline',
  close: 'close',
  'keyboard-outline': 'keypad-outline',
  pencil: 'pencil',
  'pencil-outline': 'pencil-outline',
  'menu-down': 'caret-down',
  'menu-up': 'caret-up',
};

/** Stands in for the Material icon set inside Paper and its date picker (see metro.config.js). */
export default function PaperIcon({ name, size, color }: { name: string; size: number; color: string }): ReactElement {
  return <Icon name={ionicons[name] ?? 'ellipse-outline'} size={size} color={color} />;
}
