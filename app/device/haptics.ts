import { noop } from 'es-toolkit';
import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** `selection`: a value changed under the finger. `success` and `error`: the outcome of an action. */
type Haptic = 'selection' | 'success' | 'error';

const IOS_EFFECTS: Record<Haptic, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

// On Android the functions above run the vibrator. These effects follow the system's touch feedback setting.
const ANDROID_EFFECTS: Record<Haptic, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export function playHaptic(haptic: Haptic): void {
  const playback =
    Platform.OS === 'ios' ? IOS_EFFECTS[haptic]() : performAndroidHapticsAsync(ANDROID_EFFECTS[haptic]);
  // `Confirm` and `Reject` fail before Android 11.
  playback.catch(noop);
}
