import type { UserSettings } from '@egx/rules/accounts';
import { useLingui } from '@lingui/react/macro';
import { Mutex } from 'es-toolkit';
import { useState } from 'react';
import { useClient } from 'urql';
import { describeRequestError } from '../../api/errors';
import { updateSettings } from '../../stores/viewer';
import { showToast } from '../../ui/toast';

type SettingsChange = Partial<UserSettings>;

interface AlertSettings {
  /** The saved settings, with the changes that are still being saved. */
  settings: UserSettings;
  /** On failure, reverts the change and shows the error in a toast. */
  saveSettings: (change: SettingsChange) => void;
}

/** Two quick changes of one setting must reach the server in order. */
const saveMutex = new Mutex();

export function useAlertSettings(savedSettings: UserSettings): AlertSettings {
  const { t } = useLingui();
  const client = useClient();
  const [pendingChanges, setPendingChanges] = useState<SettingsChange[]>([]);

  async function saveChange(change: SettingsChange): Promise<void> {
    setPendingChanges((changes) => [...changes, change]);
    await saveMutex.acquire();
    try {
      await updateSettings(client, change);
    } catch (error) {
      const reason = describeRequestError(error);
      showToast({ message: t`Your change was not saved. ${reason}` });
    } finally {
      saveMutex.release();
      setPendingChanges((changes) => changes.slice(1));
    }
  }

  return {
    settings: pendingChanges.reduce<UserSettings>(
      (settings, change) => ({ ...settings, ...change }),
      savedSettings,
    ),
    saveSettings: (change) => void saveChange(change),
  };
}
