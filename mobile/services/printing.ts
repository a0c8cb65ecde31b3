import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

type Output = (html: string) => Promise<void>;

export const printPage: Output = async (html) => {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a closed print dialog as a failure.
    const wasDismissed = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!wasDismissed) throw error;
  }
};

/** Null in a browser, whose print dialog saves a PDF. */
export const sharePage: Output | null = async (html) => {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};
