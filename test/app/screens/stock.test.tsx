import { DEFAULT_PAGE_SIZE } from '@egx/rules/limits';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  emitLayout,
  fillField,
  pressButton,
  pressControl,
  queryEventCards,
  scrollToEnd,
} from '../support/actions';
import { api, createStock, serverData } from '../support/api';
import { renderRoute, seedSession, seedWatchlist } from '../support/app';
import { createCompany, createQuote, createStockEvent } from '../support/records';

beforeEach(() => {
  serverData.companies = [createCompany('COMI', { quote: createQuote(80) })];
});

it('a link with an unknown symbol says so', async () => {
  await renderRoute('/stock/NONE');
  expect(screen.getByText('This stock was not found')).toBeOnTheScreen();
});

it('each chart range has a text alternative', async () => {
  const firstPrices = { month: 64, day: 82 };
  const chart = (args) => ({
    range: args.range,
    points: [createQuote(firstPrices[args.range]), createQuote(80)],
  });
  api.stock.mockReturnValue(createStock('COMI', { chart }));
  await renderRoute('/stock/comi');
  await emitLayout();
  expect(screen.getByRole('img', { name: /from EGP 64\.00 .* to EGP 80\.00/ })).toBeOnTheScreen();

  await pressControl('radio', 'Day');
  expect(screen.getByRole('img', { name: /from EGP 82\.00 .* to EGP 80\.00/ })).toBeOnTheScreen();
});

describe('the events', () => {
  beforeEach(() => {
    serverData.events = [
      createStockEvent('COMI', { kind: 'news', standing: 'reported', titleEn: 'Press report' }),
      createStockEvent('COMI', { kind: 'disclosure', importance: 1, isPaperwork: true, titleEn: 'Minutes' }),
    ];
  });

  it('leave paperwork out of the news', async () => {
    await renderRoute('/stock/COMI');
    expect(queryEventCards()).toHaveLength(1);
    expect(queryEventCards()[0]).toHaveTextContent(/Press report/);
  });

  it('leave the press out of the filings', async () => {
    await renderRoute('/stock/COMI');
    await pressControl('tab', 'Filings');
    expect(queryEventCards()).toHaveLength(1);
    expect(queryEventCards()[0]).toHaveTextContent(/Minutes/);
  });

  it('load the next page at their end', async () => {
    serverData.events = range(DEFAULT_PAGE_SIZE + 1).map(() => createStockEvent('COMI'));
    await renderRoute('/stock/COMI');
    await scrollToEnd();
    expect(queryEventCards()).toHaveLength(DEFAULT_PAGE_SIZE + 1);
  });
});

it('a guest who enters a share count in Arabic digits gets the personal line', async () => {
  const facts = { __typename: 'DividendFacts', perShare: 0.5, currency: 'EGP' };
  serverData.events = [createStockEvent('COMI', { stage: 'proposed', facts })];
  await renderRoute('/stock/COMI', { language: 'ar' });
  await pressButton('تابع هذا السهم');
  await pressButton('الملكية والتنبيهات');
  await pressControl('switch', 'أملك هذا السهم');
  await pressButton('عدد الأسهم');
  await fillField('عدد الأسهم', '٥٠٠');
  await pressButton('حفظ');
  await pressButton('رجوع');
  expect(queryEventCards()[0]).toHaveTextContent(
    /تملك 500 سهم: نصيبك 250 جنيهًا قبل الضريبة، في حال الموافقة/,
  );
});

it('a share count with a fraction is refused', async () => {
  seedWatchlist(['COMI'], { isOwned: true });
  await renderRoute('/stock/COMI');
  await pressButton('Ownership and alerts');
  await pressButton('Number of shares');
  await fillField('Number of shares', '1.5');
  await pressButton('Save');
  expect(screen.getByText(/Enter a whole number/)).toBeOnTheScreen();
});

it('a guest is told that alerts need a sign-in', async () => {
  seedWatchlist(['COMI']);
  await renderRoute('/stock/COMI');
  await pressButton('Ownership and alerts');
  await pressButton('Sign in to get alerts');
  expect(screen).toHavePathname('/sign-in');
});

it("a user's alert level reaches the server", async () => {
  seedSession();
  await renderRoute('/stock/COMI');
  await pressButton('Follow this stock');
  await pressButton('Ownership and alerts');
  await pressControl('radio', 'Off');
  expect(serverData.watchlist).toMatchObject([{ companyId: 'COMI', alertLevel: 'none' }]);
});
