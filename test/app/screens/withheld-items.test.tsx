import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/actions';
import { api, createApiError } from '../support/api';
import { renderRoute, seedSession } from '../support/app';
import { createCompany } from '../support/records';

const ITEM = {
  id: 'item-1',
  reason: 'off_topic',
  title: 'Juhayna sponsors a football tournament',
  lead: '',
  url: null,
  sourceName: 'paper.example',
  publishedAt: '2026-06-17T09:00:00.000Z',
  companies: [createCompany('JUFO')],
};

beforeEach(async () => {
  seedSession({ role: 'editor' });
  api.withheldItems.mockReturnValue([ITEM]);
  await renderRoute('/review');
  await pressControl('radio', 'Withheld');
});

it('a restored article leaves the list', async () => {
  api.restoreWithheldItem.mockReturnValue('event-1');
  api.withheldItems.mockReturnValue([]);
  await pressButton('Restore as company news');
  expect(api.restoreWithheldItem).toHaveBeenCalledWith({ id: ITEM.id });
  expect(screen.queryByText(ITEM.title)).toBeNull();
});

it('a refused restore is reported on its card', async () => {
  api.restoreWithheldItem.mockRejectedValue(createApiError('NOT_FOUND'));
  await pressButton('Restore as company news');
  expect(screen.getByText('Not saved: this no longer exists.')).toBeOnTheScreen();
});
