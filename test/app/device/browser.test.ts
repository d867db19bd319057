import { openWebPage } from '@egx/app/device/browser';
import { openBrowserAsync } from 'expo-web-browser';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

beforeEach(() => openBrowserAsync.mockReset());

it('opens an https URL in the in-app browser', async () => {
  expect(await openWebPage('https://news.example/story')).toBe(true);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://news.example/story');
});

it('refuses another scheme', async () => {
  expect(await openWebPage('javascript:alert(1)')).toBe(false);
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

it('returns false when no browser is installed', async () => {
  openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));
  expect(await openWebPage('https://news.example/story')).toBe(false);
});
