/** What to do for each key, by its `KeyboardEvent.key`. */
export type Shortcuts = Record<string, () => void>;

/** A `decision` is a page's key that acts once, however long it is held. */
export type ShortcutScope = 'page' | 'dialog' | 'decision';

/** Phones have no key events. The web twin of this file does the work. */
export const useShortcuts: (shortcuts: Shortcuts, scope?: ShortcutScope) => void = () => undefined;

export const hasKeyboard: boolean = false;
