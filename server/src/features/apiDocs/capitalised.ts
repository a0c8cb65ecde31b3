export const capitalised = (word: string): string => word.replace(/^./, (first) => first.toUpperCase());
