import type * as native from './saveFile';

/** Safari reads the file some time after the click. */
const KEEP_MS = 60_000;

export const saveFile: typeof native.saveFile = async (name, type, content) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
};
