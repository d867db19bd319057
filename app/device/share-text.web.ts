import type { ShareOutcome } from './share-text';

/** Opens the share sheet, or copies `text` in a browser that has none. */
export async function shareText(text: string): Promise<ShareOutcome> {
  if (!navigator.canShare?.({ text })) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: unknown) => {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  });
  return 'offered';
}
