import type * as native from './useBackButton';

/** A browser's back button belongs to its history. */
export const useBackButton: typeof native.useBackButton = () => undefined;
