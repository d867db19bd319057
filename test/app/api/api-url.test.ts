import { parseApiUrl } from '@egx/app/api/api-url';

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example/')).toBe('https://api.example');
});

it.each([undefined, '', 'http://api.example'])('refuses %p and names the setting', (setting) => {
  expect(() => parseApiUrl(setting)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
