import type { Sharing } from '@egx/app/device/sharing';
import { usePreferences } from '@egx/app/stores/preferences';
import { showToast } from '@egx/app/ui/toast';
import type { Localized } from '@egx/rules/language';
import { noop } from 'es-toolkit';

const COPIED_MESSAGE: Localized = { ar: 'نُسخ النص ورابطه', en: 'Copied with its link' };

/** A download leaves no copy in the app, so there is nothing to delete. */
export const browserSharing: Sharing = {
  shareText,
  shareJsonFile: downloadJsonFile,
  takeIncomingText: () => '',
  deleteSharedFiles: noop,
};

/** Opens the share sheet, or copies `text` in a browser that has none. */
async function shareText(text: string): Promise<void> {
  if (!navigator.canShare?.({ text })) {
    await navigator.clipboard.writeText(text);
    showToast({ message: COPIED_MESSAGE[usePreferences.getState().language] });
    return;
  }
  await navigator.share({ text }).catch((error: unknown) => {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  });
}

function downloadJsonFile(fileName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:application/json,${encodeURIComponent(json)}`;
  link.download = fileName;
  link.click();
  return Promise.resolve();
}
