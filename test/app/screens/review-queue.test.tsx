import { screen } from '@testing-library/react-native';
import { fillField, pickDateTime, pressButton, pressControl } from '../support/actions';
import { api, createApiError } from '../support/api';
import { renderRoute, seedSession } from '../support/app';
import { createEvent } from '../support/events';

const addedEvent = createEvent({ titleEn: 'The added event', review: { status: 'published' } });

beforeEach(() => {
  seedSession({ role: 'editor' });
  for (const resolver of [api.addEvent, api.reviewEvent]) resolver.mockResolvedValue(addedEvent);
});

async function publishRateCut() {
  await renderRoute('/review');
  await pressButton('Add by hand');
  await pressButton('Central bank decision');
  await pressControl('radio', 'Rates cut');
  await fillField('Change in basis points', '100');
  await fillField(/^Overnight deposit rate/, '١٩٫٢٥');
  await fillField(/^Overnight lending rate/, '20.25');
  await fillField('Link to the source', 'https://cbe.example/statement');
  await pressButton('Publish');
  await pressButton('Publish the decision');
}

it('a user who is not an editor cannot open the queue', async () => {
  seedSession({ role: 'user' });
  await renderRoute('/review');
  expect(screen.getByText('For editors only')).toBeOnTheScreen();
});

it('the queue says that a source is failing, and leads to the cause', async () => {
  api.sourceStatuses.mockReturnValue([{ id: 'paper', health: 'failing', lastError: 'HTTP 503' }]);
  await renderRoute('/review');
  await pressButton('1 source is behind');
  expect(screen.getByText(/HTTP 503/)).toBeOnTheScreen();
});

it("the central bank's decision is published from its figures", async () => {
  await publishRateCut();
  expect(api.addEvent.mock.lastCall).toMatchObject([
    {
      input: { origin: 'cbe', url: 'https://cbe.example/statement' },
      action: {
        topic: 'rate',
        facts: [
          { name: 'decision', value: 'cut' },
          { name: 'changeBasisPoints', value: '100' },
          { name: 'depositRatePercent', value: '19.25' },
          { name: 'lendingRatePercent', value: '20.25' },
        ],
      },
    },
  ]);
  expect(screen.getByRole('heading', { name: addedEvent.titleEn })).toBeOnTheScreen();
});

it("another editor's decision is shown before it is replaced", async () => {
  const currentEvent = { version: 3, titleAr: null, titleEn: 'Central bank cuts rates to 18%' };
  api.addEvent.mockRejectedValueOnce(createApiError('VERSION_CONFLICT', { currentEvent }));
  await publishRateCut();
  expect(screen.getByText(currentEvent.titleEn)).toBeOnTheScreen();

  await pressButton('Publish');
  await pressButton('Publish the decision');
  expect(api.addEvent).toHaveBeenLastCalledWith(expect.objectContaining({ replacedVersion: 3 }));
  expect(screen.getByRole('heading', { name: addedEvent.titleEn })).toBeOnTheScreen();
});

it('an IPO is published with its subscription date', async () => {
  await renderRoute('/review/add/event?topic=ipo');
  await fillField('Title in Arabic', 'طرح أسهم واحة الزيتون');
  await fillField('Title in English', 'Olive Oasis share offering');
  await pressControl('radio', 'The regulator');
  await fillField('Link to the source', 'https://fra.example/1');
  await pickDateTime('First day of subscription', '2026-07-01');
  await pressButton('Publish');

  expect(api.addEvent.mock.lastCall).toMatchObject([
    {
      input: { titleEn: 'Olive Oasis share offering', origin: 'fra' },
      action: {
        topic: 'ipo',
        facts: expect.arrayContaining([{ name: 'subscriptionStart', value: '2026-07-01' }]),
      },
    },
  ]);
  expect(screen.getByText('Visible to readers')).toBeOnTheScreen();
});

it('a calendar entry with a mistyped year is found and deleted', async () => {
  const entry = {
    id: 'entry-1',
    titleEn: 'Fawry general assembly',
    date: '2062-07-05',
    endDate: '2062-07-05',
    isManual: true,
  };
  api.manualCalendarEntries.mockReturnValue([entry]);
  api.reviewCalendarEntry.mockReturnValue(entry);
  api.deleteCalendarEntry.mockImplementation(() => {
    api.manualCalendarEntries.mockReturnValue([]);
    return true;
  });
  await renderRoute('/review/calendar');
  await pressButton(/Fawry general assembly/);
  await pressButton('Delete the entry');
  await pressButton('Delete');

  expect(api.deleteCalendarEntry).toHaveBeenCalledWith({ entry: { id: entry.id, sequence: 0 } });
  expect(screen.getByText('Nothing here now')).toBeOnTheScreen();
});
