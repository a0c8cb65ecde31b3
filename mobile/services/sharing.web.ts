/** Many desk browsers have no share sheet, and none has one over plain HTTP. */
export const canShare = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) throw error;
  }
}
