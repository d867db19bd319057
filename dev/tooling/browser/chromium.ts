import { MARKET_TIME_ZONE } from '@egx/rules/market-time';
import which from 'which';
import { CommandError } from '../errors';

const EXECUTABLES = [
  // Preferred: it builds no browser window for each context.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Playwright context options for a phone in Cairo. */
export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  timezoneId: MARKET_TIME_ZONE,
};

export function findChromiumPath(): string {
  const { CHROMIUM_PATH } = process.env;
  for (const executable of CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLES) {
    const executablePath = which.sync(executable, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new CommandError(
    CHROMIUM_PATH
      ? `CHROMIUM_PATH is not an executable file: ${CHROMIUM_PATH}`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  );
}
