import { findAndroidGuide } from '@egx/app/features/alerts/help/phone-guides';

it.each([
  ['samsung', 'Samsung'],
  ['Xiaomi', 'Xiaomi, Redmi'],
  ['INFINIX MOBILITY LIMITED', 'Infinix, Tecno'],
  ['HMD Global', 'Another make'],
])('selects for the manufacturer %s the guide %s', (manufacturer, expectedName) => {
  expect(findAndroidGuide(manufacturer).name.message).toBe(expectedName);
});
