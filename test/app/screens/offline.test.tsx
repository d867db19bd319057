import { MINUTE_MS } from '@egx/rules/durations';
import { screen } from '@testing-library/react-native';
import { confirmSignOut } from '../support/account';
import { advanceTime, pressButton, pressControl, queryEventCards } from '../support/actions';
import { interceptOperation, serverData, setOnline, stallRequest } from '../support/api';
import { renderRoute, restartApp, seedSession, seedWatchlist } from '../support/app';
import { createCalendarEntry } from '../support/calendar';
import { createCompany, createQuote, createStockEvent } from '../support/records';
import { createErrorBody } from '../support/session';
import { readStoredText } from '../support/storage';

const company = createCompany('COMI', { quote: createQuote(84.67) });
const highEvent = createStockEvent('COMI', {
  companies: [company],
  importance: 4,
  titleEn: 'CIB pays a dividend',
});
const ordinaryEvent = createStockEvent('JUFO', { titleEn: 'Juhayna pays a dividend' });

beforeEach(() => {
  serverData.companies = [company, createCompany('JUFO')];
  serverData.events = [highEvent, ordinaryEvent];
});

/** Lets the app save its data on the feed, then restarts it at `path` without a network. */
async function reopenOffline(path) {
  await renderRoute('/');
  await setOnline(false);
  await restartApp(path);
}

function expectOnlyEvent({ titleEn }) {
  expect(queryEventCards()).toHaveLength(1);
  expect(queryEventCards()[0]).toHaveTextContent(titleEn, { exact: false });
}

it('"High only" filters the saved feed', async () => {
  await reopenOffline('/');
  await pressControl('radio', 'High only');
  expectOnlyEvent(highEvent);
});

it('"My stocks" follows a watchlist that is edited offline', async () => {
  await reopenOffline('/');
  await pressControl('radio', 'My stocks');
  await pressButton('Pick your stocks');
  await pressControl('checkbox', 'JUFO');
  await pressButton('Back');
  expectOnlyEvent(ordinaryEvent);
});

it('the calendar opens offline without having been viewed', async () => {
  serverData.calendarEntries = [createCalendarEntry({ date: '2026-06-23' })];
  await reopenOffline('/calendar');
  expect(screen.getByRole('button', { name: 'Oasis dividend cut-off' })).toBeOnTheScreen();
});

it('the banner has the date on a later day', async () => {
  await renderRoute('/');
  await setOnline(false);
  jest.setSystemTime(new Date('2026-06-21T09:00:00+03:00'));
  await restartApp('/');
  expect(screen.getByText('Offline, updated 18 June, 12:00 PM')).toBeOnTheScreen();
});

it('a 502 page counts as offline', async () => {
  await renderRoute('/');
  interceptOperation('*', () => new Response('<h1>Bad Gateway</h1>', { status: 502 }), Infinity);
  await restartApp('/');
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(queryEventCards()).toHaveLength(2);
});

it('the saved feed shows while every request is pending', async () => {
  await renderRoute('/');
  interceptOperation('*', stallRequest, Infinity);
  await restartApp('/');
  expect(queryEventCards()).toHaveLength(2);
});

it('reconnecting removes a hidden event and updates an edited one', async () => {
  await reopenOffline('/');
  const editedEvent = { ...ordinaryEvent, titleEn: 'Corrected title' };
  serverData.events = [editedEvent];
  await setOnline(true);

  expectOnlyEvent(editedEvent);
  expect(await readStoredText()).toContain('Corrected title');
  expect(await readStoredText()).not.toContain(highEvent.id);
});

it('opening a hidden event removes its card from the feed', async () => {
  await renderRoute('/');
  serverData.events = [ordinaryEvent];
  await pressButton(highEvent.titleEn);
  await pressButton('Go to the feed');
  expectOnlyEvent(ordinaryEvent);
});

it('an event that was read from its stock page after the last sync opens offline', async () => {
  seedWatchlist(['COMI']);
  await renderRoute('/watchlist');
  const newEvent = createStockEvent('COMI', { companies: [company], titleEn: 'CIB opens a branch' });
  serverData.events = [newEvent, ...serverData.events];
  await pressButton('COMI');
  await pressButton(newEvent.titleEn);

  await setOnline(false);
  await restartApp('/stock/COMI');
  await pressButton(newEvent.titleEn);
  expect(screen.getByRole('heading', { name: newEvent.titleEn })).toBeOnTheScreen();
});

describe('after four days in which the API answers only errors', () => {
  beforeEach(async () => {
    await renderRoute('/stock/COMI');
    interceptOperation('*', () => Response.json(createErrorBody('INTERNAL')), Infinity);
    jest.setSystemTime(new Date('2026-06-22T12:00:00+03:00'));
    await restartApp('/stock/COMI');
  });

  it('the saved price has a warning in place of the market state', () => {
    expect(screen.getByText('EGP 84.67')).toBeOnTheScreen();
    expect(screen.getByText('Price updates interrupted')).toBeOnTheScreen();
    expect(screen.queryByText(/Market (open|closed)/)).toBeNull();
  });

  it('the banner has the time of the last update', () => {
    expect(screen.getByText('Service problem, last updated 18 June, 12:00 PM')).toBeOnTheScreen();
  });

  it('the warnings end within a minute after the API recovers', async () => {
    interceptOperation('*', (respond) => respond(), Infinity);
    await advanceTime(MINUTE_MS);
    expect(screen.queryByText(/Service problem|Price updates interrupted/)).toBeNull();
  });
});

describe('with a followed stock', () => {
  beforeEach(() => seedWatchlist(['COMI']));

  it('its page has the price and events offline without having been viewed', async () => {
    await reopenOffline('/watchlist');
    await pressButton(/84\.67/);
    expect(screen).toHavePathname('/stock/COMI');
    expect(screen.getByText('EGP 84.67')).toBeOnTheScreen();
    expectOnlyEvent(highEvent);
  });

  it('its page keeps the cached price when the chart cannot load', async () => {
    await renderRoute('/watchlist');
    await setOnline(false);
    await pressButton('COMI');
    await pressControl('radio', 'Year');
    expect(screen.getByText('The chart could not be loaded')).toBeOnTheScreen();
    expect(screen.getByText('EGP 84.67')).toBeOnTheScreen();
  });

  it('a stock that is added offline appears beside the cached prices', async () => {
    await renderRoute('/watchlist');
    await setOnline(false);
    await pressButton('Add a stock');
    await pressControl('checkbox', 'JUFO');
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'JUFO' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'COMI' })).toHaveTextContent(/84\.67/);
  });

  it('signing out erases the saved stock and keeps the saved feed', async () => {
    seedSession();
    serverData.events = [ordinaryEvent];
    await renderRoute('/stock/COMI');
    expect(await readStoredText()).toContain('84.67');

    await restartApp('/settings');
    await confirmSignOut();
    expect(await readStoredText()).not.toContain('84.67');
    expect(await readStoredText()).toContain(ordinaryEvent.id);
  });
});
