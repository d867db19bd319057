import { screen } from '@testing-library/react-native';
import { toMerged } from 'es-toolkit';
import {
  fillField,
  fillSearchField,
  pressButton,
  pressControl,
  pressElement,
  queryEventCards,
} from '../support/actions';
import { api, createApiError, serverData } from '../support/api';
import { renderRoute, seedSession } from '../support/app';
import { createCompany, createStockEvent } from '../support/records';

const EXPLANATION_LABEL = 'Why it matters, in English';
const EXPLANATION = 'Shareholders would get EGP 0.50 a share.';

const event = createStockEvent('COMI', {
  whyAr: 'توزيع نقدي للمساهمين.',
  review: { status: 'published', version: 1 },
});
const EVENT_VERSION = { id: event.id, version: 1 };
const REVIEW_PATH = `/review/event/${event.id}`;

/** Makes the server hold `event` with `changes` as its next version, and returns that version. */
function saveNextVersion(changes) {
  const nextEvent = toMerged(event, { ...changes, review: { ...changes.review, version: 2 } });
  api.reviewEvent.mockReturnValue(nextEvent);
  serverData.events = nextEvent.review.status === 'published' ? [nextEvent] : [];
  return nextEvent;
}

beforeEach(() => {
  seedSession({ role: 'editor' });
  serverData.events = [event];
  api.reviewEvent.mockReturnValue(event);
});

describe("a text edit that conflicts with another editor's", () => {
  const otherText = { titleEn: 'Their title', whyEn: 'Their explanation.' };

  beforeEach(async () => {
    await renderRoute(REVIEW_PATH);
    await pressButton('Edit the text');
    await fillField(EXPLANATION_LABEL, EXPLANATION);
    const nextEvent = saveNextVersion(otherText);
    api.editEventText.mockRejectedValueOnce(createApiError('VERSION_CONFLICT')).mockResolvedValue(nextEvent);
    await pressButton('Save');
  });

  it("keeps the typed text, and shows the other editor's", () => {
    expect(screen.getByText(/another editor or a source changed this/)).toBeOnTheScreen();
    expect(screen.getByText(otherText.whyEn)).toBeOnTheScreen();
    expect(screen.getByLabelText(EXPLANATION_LABEL)).toHaveDisplayValue(EXPLANATION);
  });

  it("is saved on the next attempt with the other editor's other fields", async () => {
    await pressButton('Save');
    expect(api.editEventText.mock.lastCall).toMatchObject([
      { event: { version: 2 }, text: { titleEn: otherText.titleEn, whyEn: EXPLANATION } },
    ]);
    expect(screen.getByText('The text is saved.')).toBeOnTheScreen();
  });
});

it('leaving a form with typed text asks first', async () => {
  await renderRoute(REVIEW_PATH);
  await pressButton('Edit the text');
  await fillField('Title in English', 'An unsaved title');
  await pressButton('Back');
  await pressButton('Discard');
  expect(screen).toHavePathname(REVIEW_PATH);
});

it('an event that is hidden from its detail screen leaves the feed', async () => {
  api.setEventHidden.mockImplementation(() => saveNextVersion({ review: { status: 'hidden' } }));
  await renderRoute('/');
  await pressElement(queryEventCards()[0]);
  await pressButton('Edit');
  await pressButton('Hide the event');
  expect(api.setEventHidden).toHaveBeenCalledWith({ event: EVENT_VERSION, isHidden: true });
  expect(screen.getByRole('button', { name: 'Restore the event' })).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Go to the feed');
  expect(screen.getByText('No events here yet')).toBeOnTheScreen();
});

it('a new importance appears in the history with its editor', async () => {
  const history = [{ id: '1', type: 'set_importance', editorEmail: 'editor@example.com' }];
  api.setEventImportance.mockImplementation(() => saveNextVersion({ importance: 5, review: { history } }));
  await renderRoute(REVIEW_PATH);
  await pressButton('Set the importance');
  await pressControl('radio', /^5/);
  await pressButton('Save');

  expect(api.setEventImportance).toHaveBeenCalledWith({ event: EVENT_VERSION, importance: 5 });
  expect(screen.getByRole('img', { name: 'Importance 5 of 5' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Changed the importance/ })).toHaveTextContent(
    /editor@example.com/,
  );
});

it('the companies can be replaced', async () => {
  const fawry = createCompany('FWRY', { nameEn: 'Fawry' });
  serverData.companies = [createCompany('COMI'), fawry];
  api.setEventCompanies.mockImplementation(() =>
    saveNextVersion({ titleEn: 'Fawry pays', companies: [fawry] }),
  );
  await renderRoute(REVIEW_PATH);
  await pressButton('Fix the companies');
  await pressControl('checkbox', /COMI/);
  await fillSearchField('fawry');
  await pressControl('checkbox', /FWRY/);
  await pressButton('Save');

  expect(api.setEventCompanies).toHaveBeenCalledWith({ event: EVENT_VERSION, companyIds: ['FWRY'] });
  expect(screen.getByRole('heading', { name: 'Fawry pays' })).toBeOnTheScreen();
});

it('a search finds a merge target that is not a candidate', async () => {
  api.searchEvents.mockReturnValue({
    events: [createStockEvent('FWRY', { titleEn: 'Fawry pays', review: {} })],
  });
  await renderRoute(REVIEW_PATH);
  await pressButton('Merge into another event');
  expect(screen.getByText('No event to merge into')).toBeOnTheScreen();

  await fillSearchField('fawry');
  expect(await screen.findByRole('button', { name: 'Fawry pays' })).toBeOnTheScreen();
});

it("approving resolves a reader's report", async () => {
  const openReports = [{ id: '7', reason: 'wrong', note: 'The amount looks low' }];
  const reportedEvent = toMerged(event, { review: { openReports, openReportCount: 1 } });
  api.reviewEvent.mockReturnValue(reportedEvent);
  api.reviewEvents.mockImplementation(({ list }) => ({ events: list === 'reported' ? [reportedEvent] : [] }));
  api.reviewEventCount.mockImplementation(({ list }) => (list === 'reported' ? 1 : 0));
  api.approveEvent.mockImplementation(() => saveNextVersion({}));
  await renderRoute('/review');
  await pressControl('radio', /^Reports/);
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^Reports.*1/);
  await pressElement(queryEventCards()[0]);
  expect(screen.getByText(/The amount looks low/)).toBeOnTheScreen();

  await pressButton('Approve');
  expect(api.approveEvent).toHaveBeenCalledWith({
    event: EVENT_VERSION,
    lastReportId: '7',
    confirmsFigures: false,
  });
  expect(screen.queryByText(/The amount looks low/)).toBeNull();
});
