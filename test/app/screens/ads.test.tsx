import { MINUTE_MS } from '@egx/rules/durations';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { openBrowserAsync } from 'expo-web-browser';
import { advanceTime, pressButton, pressControl, queryEventCards, scrollToEnd } from '../support/actions';
import { api, listRequests, serverData, setOnline } from '../support/api';
import { renderRoute, seedSession } from '../support/app';
import { createAd, createStockEvent } from '../support/records';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const AD_NAME = /^Paid ad from/;
const EVENT_TITLE = 'Statement';
const PREVIOUS_DAY = { day: '2026-06-17', rankedAt: '2026-06-17T06:00:00Z' };

function createEvents(count, overrides = {}) {
  return range(count).map(() => createStockEvent('COMI', { titleEn: EVENT_TITLE, ...overrides }));
}

function countEventsAboveAds() {
  const cards = screen.getAllByRole(/button|link/, { name: /^(Statement$|Paid ad from)/ });
  const ads = screen.getAllByRole('link', { name: AD_NAME });
  return ads.map((ad, precedingAdCount) => cards.indexOf(ad) - precedingAdCount);
}

beforeEach(() => {
  serverData.events = createEvents(9);
  api.ads.mockReturnValue([createAd()]);
});

it('an ad follows every 8th event, across pages', async () => {
  serverData.events = createEvents(26);
  await renderRoute('/');
  await scrollToEnd();
  expect(countEventsAboveAds()).toEqual([8, 16, 24]);
});

it('a day heading does not separate an ad from importance 5', async () => {
  serverData.events = [
    ...createEvents(8),
    ...createEvents(1, { ...PREVIOUS_DAY, importance: 5 }),
    ...createEvents(3, PREVIOUS_DAY),
  ];
  await renderRoute('/');
  expect(countEventsAboveAds()).toEqual([10]);
});

it('without a campaign the feed has no ad', async () => {
  api.ads.mockReturnValue([]);
  await renderRoute('/');
  expect(queryEventCards()).toHaveLength(9);
  expect(screen.queryByText(/Paid ad/)).toBeNull();
});

it('a campaign that ends while the phone is offline disappears', async () => {
  jest.setSystemTime(new Date('2026-06-18T23:59:00+03:00'));
  api.ads.mockReturnValue([createAd({ endDate: '2026-06-18' })]);
  await renderRoute('/');
  expect(screen.getByText(/Paid ad/)).toBeOnTheScreen();

  await setOnline(false);
  await advanceTime(2 * MINUTE_MS);
  expect(screen.queryByText(/Paid ad/)).toBeNull();
  expect(queryEventCards()).toHaveLength(9);
});

it("a tap opens the ad's link, and is counted without the user's token", async () => {
  seedSession();
  await renderRoute('/');
  await pressControl('link', AD_NAME);

  expect(openBrowserAsync).toHaveBeenCalledWith(createAd().url);
  expect(api.countAdInteraction.mock.calls.flat()).toEqual([
    { adId: 'summer', interaction: 'view' },
    { adId: 'summer', interaction: 'tap' },
  ]);
  expect(listRequests('CountAdInteraction').filter(({ headers }) => headers.authorization)).toEqual([]);
});

it('an ad can be reported', async () => {
  seedSession();
  await renderRoute('/');
  await pressButton('Report this ad');
  await pressControl('radio', 'Reads like investment advice');
  await pressButton('Send report');

  expect(api.reportAd.mock.lastCall).toMatchObject([{ adId: 'summer', report: { reason: 'advice' } }]);
  expect(screen.getByText(/Your report has reached our editors/)).toBeOnTheScreen();
});

describe('an editor with a reported ad', () => {
  const campaign = {
    id: 'summer',
    ad: createAd(),
    openReports: [{ id: 7, reason: 'wrong', note: 'The price differs' }],
  };

  beforeEach(async () => {
    api.adCampaigns.mockReturnValue([campaign]);
    seedSession({ role: 'editor' });
    await renderRoute('/review');
    await pressButton('1 ad was reported');
    expect(screen.getByText(/The price differs/)).toBeOnTheScreen();
  });

  it('pauses it', async () => {
    api.setAdCampaignPaused.mockReturnValue({ ...campaign, isPaused: true });
    await pressButton('Pause the ad');
    expect(api.setAdCampaignPaused).toHaveBeenCalledWith({ id: 'summer', isPaused: true });
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('closes its reports', async () => {
    api.resolveAdReports.mockReturnValue({ ...campaign, openReports: [] });
    await pressButton('Close the reports');
    expect(api.resolveAdReports).toHaveBeenCalledWith({ id: 'summer', lastReportId: 7 });
    expect(screen.queryByText(/The price differs/)).toBeNull();
  });
});
