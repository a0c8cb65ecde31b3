import type { View } from 'react-native';

// Phones have no key events. The web twin of this file does the work.

/** Listens for the keys that work on every screen, until the returned function is called. */
export const followKeys: () => (() => void) | undefined = () => undefined;

/** Makes Tab go on from this view, unless someone is typing or answering a dialog. */
export const takeFocus: (view: View | null) => void = () => undefined;

/** Props that tell the keyboard what a view is. */
export const keyMarks: Record<'listRow' | 'listEnd' | 'outOfReach', object> = {
  listRow: {},
  listEnd: {},
  outOfReach: {},
};
