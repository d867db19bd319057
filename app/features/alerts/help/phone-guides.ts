import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

interface PhoneGuide {
  name: MessageDescriptor;
  /** Lower-case prefixes of Android's `Build.MANUFACTURER`. */
  manufacturers: string[];
  steps: MessageDescriptor[];
}

const UNRESTRICT_BATTERY_STEP = msg`On the app's info page, open Battery and choose "Unrestricted".`;
const LOCK_APP_STEP = msg`On the recent apps screen, lock this app so that clearing apps does not stop it.`;

const GENERIC_GUIDE: PhoneGuide = {
  name: msg`Another make`,
  manufacturers: [],
  steps: [
    UNRESTRICT_BATTERY_STEP,
    msg`Turn off Data Saver and Do Not Disturb, or exempt this app from them.`,
  ],
};

export const ANDROID_GUIDES: PhoneGuide[] = [
  {
    name: msg`Samsung`,
    manufacturers: ['samsung'],
    steps: [
      UNRESTRICT_BATTERY_STEP,
      msg`In the phone's settings, open Battery, then "Background usage limits", and remove this app from the sleeping apps.`,
    ],
  },
  {
    name: msg`Xiaomi, Redmi`,
    manufacturers: ['xiaomi'],
    steps: [
      msg`On the app's info page, turn on "Autostart".`,
      msg`On the same page, open "Battery saver" and choose "No restrictions".`,
      LOCK_APP_STEP,
    ],
  },
  {
    name: msg`Oppo, Realme`,
    manufacturers: ['oppo', 'realme', 'oneplus'],
    steps: [
      msg`On the app's info page, open "Battery usage" and allow background activity and auto launch.`,
      LOCK_APP_STEP,
    ],
  },
  {
    name: msg`Infinix, Tecno`,
    manufacturers: ['infinix', 'tecno', 'itel'],
    steps: [
      UNRESTRICT_BATTERY_STEP,
      msg`In the Phone Master app, open "Auto-start management" and allow this app.`,
      LOCK_APP_STEP,
    ],
  },
  {
    name: msg`Vivo`,
    manufacturers: ['vivo'],
    steps: [
      msg`On the app's info page, open Permissions and turn on "Autostart".`,
      msg`In the phone's settings, open Battery and allow this app high background power use.`,
    ],
  },
  {
    name: msg`Huawei, Honor`,
    manufacturers: ['huawei', 'honor'],
    steps: [
      msg`In the phone's settings, search for "App launch", choose to manage this app manually, and turn on all three options.`,
      msg`Check that the phone has Google Play services. Without them, alerts appear only under the bell in the feed.`,
    ],
  },
  GENERIC_GUIDE,
];

export const IOS_STEPS = [
  msg`On the app's info page, open Notifications and turn on banners and sounds.`,
  msg`If you use Scheduled Summary, choose "Immediate Delivery" on the same page.`,
  msg`If you use a Focus, add this app to its allowed apps.`,
];

export function findAndroidGuide(manufacturer: string): PhoneGuide {
  const name = manufacturer.toLowerCase();
  return (
    ANDROID_GUIDES.find(({ manufacturers }) => manufacturers.some((prefix) => name.startsWith(prefix))) ??
    GENERIC_GUIDE
  );
}
