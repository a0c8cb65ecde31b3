/** What to do for each key, by its `KeyboardEvent.key`. */
export type Shortcuts = Record<string, () => void>;

/** Phones have no key events. The web twin of this file does the work. */
export const useShortcuts: (shortcuts: Shortcuts, scope?: 'page' | 'dialog') => void = () => undefined;

export const hasKeyboard: boolean = false;
