import { screen } from '@testing-library/react-native';
import { fillSearchField, pressButton, queryEventCards } from '../support/actions';
import { api, failRequest, interceptOperation, serverData } from '../support/api';
import { renderRoute } from '../support/app';
import { createCompany, createStockEvent } from '../support/records';

beforeEach(async () => {
  serverData.companies = [createCompany('JUFO', { shortNameEn: 'Juhayna' })];
  await renderRoute('/search');
});

it('a matching stock leads to its page', async () => {
  await fillSearchField('jufo');
  await pressButton('Juhayna');
  expect(screen).toHavePathname('/stock/JUFO');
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
