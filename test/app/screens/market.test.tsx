import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/actions';
import { api, serverData, setOnline } from '../support/api';
import { renderRoute, restartApp } from '../support/app';
import { createCompany } from '../support/records';

const COMPANY = createCompany('FWRY', { shortNameEn: 'Fawry' });

function createMarket(asOf = '2026-06-18T11:45:00+03:00') {
  const points = [
    { asOf, last: 31_000 },
    { asOf, last: 31_420 },
  ];
  return {
    indices: [
      { code: 'EGX30', last: 31_420, changePct: 1.12, asOf, points },
      { code: 'EGX70', last: 9400, changePct: -0.4, asOf, points },
    ],
    summary: { risingCount: 157, fallingCount: 52, asOf },
    largestFalls: [{ company: COMPANY, last: 12, currency: 'EGP', changePct: -7 }],
    policyRate: { depositRatePercent: 19, lendingRatePercent: 20, decidedOn: '2026-05-21' },
    nextRateMeeting: '2026-07-09',
  };
}

beforeEach(() => {
  serverData.companies = [COMPANY];
  api.market.mockReturnValue(createMarket());
});

function getStrip() {
  return screen.getByRole('button', { name: /EGX30/ });
}

it('the strip shows the delayed index and the breadth', async () => {
  await renderRoute('/');
  expect(getStrip()).toHaveTextContent(/15 min delay31,420.\+1\.12%.157 up · 52 down/);
});

it('the strip names the day of an earlier session', async () => {
  api.market.mockReturnValue(createMarket('2026-06-17T14:30:00+03:00'));
  await renderRoute('/');
  expect(getStrip()).toHaveTextContent(/17 June/);
});

it('the strip leads to the chart of either index', async () => {
  await renderRoute('/');
  await pressButton(/EGX30/);
  await pressControl('radio', 'EGX70');
  expect(screen.getByRole('img', { name: /^EGX70 chart/ })).toBeOnTheScreen();
});

it('a share among the largest falls opens its page', async () => {
  await renderRoute('/market');
  await pressControl('radio', 'Top falls');
  await pressButton('Fawry');
  expect(screen).toHavePathname('/stock/FWRY');
});

it('the market screen opens offline', async () => {
  await renderRoute('/market');
  await setOnline(false);
  await restartApp('/market');
  expect(screen.getByText('9 July')).toBeOnTheScreen();
});
