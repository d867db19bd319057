import { screen } from '@testing-library/react-native';
import { fillSearchField, pressButton, queryEventCards } from '../support/actions';
import { api, failRequest, interceptOperation, serverData } from '../support/api';
import { renderRoute, restartApp, seedWatchlist } from '../support/app';
import { createCompany, createStockEvent } from '../support/records';

beforeEach(async () => {
  serverData.companies = [
    createCompany('JUFO', { shortNameEn: 'Juhayna' }),
    createCompany('FAIT', { shortNameEn: 'Faisal Bank' }),
    createCompany('FAITA', { shortNameEn: 'Faisal Bank', currency: 'USD' }),
  ];
  seedWatchlist(['FAIT']);
  await renderRoute('/search');
});

it('a matching stock leads to its page', async () => {
  await fillSearchField('jufo');
  await pressButton('Juhayna');
  expect(screen).toHavePathname('/stock/JUFO');
});

it('the empty screen offers my stocks', async () => {
  await pressButton('Faisal Bank');
  expect(screen).toHavePathname('/stock/FAIT');
});

it('a search whose result was opened can be repeated after a restart', async () => {
  await fillSearchField('jufo');
  await pressButton('Juhayna');
  await restartApp('/search');
  await pressButton('jufo');
  expect(screen.getByText('Juhayna')).toBeOnTheScreen();
});

it('the picker marks the dollar share of a company', async () => {
  await restartApp('/pick-stocks');
  expect(screen.getByRole('checkbox', { name: 'In dollars' })).toHaveTextContent(/FAITA/);
});

it('a search without a match says so', async () => {
  await fillSearchField('zzzz');
  expect(await screen.findByText('No matching events')).toBeOnTheScreen();
});

it('a failed search loads on retry', async () => {
  api.searchEvents.mockReturnValue({ events: [createStockEvent('JUFO')] });
  interceptOperation('SearchEvents', failRequest);
  await fillSearchField('dividend');
  expect(await screen.findByRole('heading', { name: 'No connection' })).toBeOnTheScreen();

  await pressButton('Try again');
  expect(queryEventCards()).toHaveLength(1);
});
