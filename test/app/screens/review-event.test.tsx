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
import { api, createApiError, emitSubscription, serverData } from '../support/api';
import { renderRoute, seedSession } from '../support/app';
import { createCompany, createStockEvent } from '../support/records';

const EXPLANATION_LABEL = 'Why it matters, in English';
const EXPLANATION = 'Shareholders would get EGP 0.50 a share.';

const DIVIDEND = {
  topic: 'dividend',
  stage: 'proposed',
  facts: [{ name: 'perShare', value: '15', sourceValue: '15' }],
};

const event = createStockEvent('COMI', {
  whyAr: 'توزيع نقدي للمساهمين.',
  review: { status: 'published', version: 1, actions: [DIVIDEND] },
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

it('an event that another editor hides leaves the open feed', async () => {
  serverData.events = [event, createStockEvent('FWRY')];
  await renderRoute('/');
  await emitSubscription('eventWithdrawn', event.id);
  expect(queryEventCards()).toHaveLength(1);
});

describe('the facts form', () => {
  const getCorrection = () => api.correctEvent.mock.lastCall[0].correction;

  async function openForm() {
    await renderRoute(REVIEW_PATH);
    await pressButton(/^Correct the facts/);
  }

  beforeEach(() => {
    api.correctEvent.mockImplementation(() => saveNextVersion({ titleEn: 'The corrected title' }));
  });

  it('corrects an amount, and offers to undo it', async () => {
    api.undoEventAction.mockReturnValue(event);
    await openForm();
    expect(screen.getByLabelText('Amount a share')).toHaveDisplayValue('15');
    await fillField('Amount a share', '١٫٥');
    await pressButton('Save');
    expect(getCorrection().facts).toContainEqual({ name: 'perShare', value: '1.5' });
    expect(screen.getByRole('heading', { name: 'The corrected title' })).toBeOnTheScreen();

    await pressButton('Undo');
    expect(api.undoEventAction).toHaveBeenCalledWith({ event: { id: event.id, version: 2 } });
  });

  it('repeats a long amount with separators', async () => {
    await openForm();
    await fillField('Total for all shareholders', '4203518640');
    expect(screen.getByText(/4,203,518,640/)).toBeOnTheScreen();
  });

  it('shows an error beside its field', async () => {
    await openForm();
    await fillField('Instalment 1: Amount a share', '5');
    await pressButton('Save');
    expect(screen.getByText(/do not add up to this amount/)).toBeOnTheScreen();
    expect(api.correctEvent).not.toHaveBeenCalled();
  });

  it('replaces the companies, the topic and the stage', async () => {
    serverData.companies = [createCompany('COMI'), createCompany('FWRY', { nameEn: 'Fawry' })];
    await openForm();
    await pressButton(/^Companies, topic and stage/);
    await pressControl('checkbox', /COMI/);
    await fillSearchField('fawry');
    await pressControl('checkbox', /FWRY/);
    for (const name of ['Capital change', 'Approved', 'Bonus shares']) await pressControl('radio', name);
    await pressButton('Save');

    expect(getCorrection()).toMatchObject({ companyIds: ['FWRY'], topic: 'capital', stage: 'approved' });
    expect(getCorrection().facts.filter(({ value }) => value)).toEqual([{ name: 'action', value: 'bonus' }]);
  });

  it('opens from the queue at the action whose figure is unconfirmed, below its scan', async () => {
    const crop = { uri: 'data:image/png;base64,', width: 600, height: 100 };
    const actions = [DIVIDEND, { topic: 'capital', stage: 'proposed', facts: [] }];
    const scannedEvent = saveNextVersion({
      passages: [{ id: '1', crop }],
      review: { flagReasons: ['unconfirmed_figure'], actions },
    });
    api.reviewEvents.mockReturnValue({ events: [scannedEvent] });
    await renderRoute('/review');
    await pressControl('radio', /^Documents/);
    await pressElement(queryEventCards()[0]);
    // Jest's window has large text, with which the sources start collapsed.
    await pressButton('Sources');
    expect(screen.getByRole('img', { name: /^Scanned text/ })).toBeOnTheScreen();

    await fillField('Shares for each share held', '0.25');
    await pressButton('Save');
    expect(getCorrection()).toMatchObject({ otherAction: 'capital', topic: 'capital' });
    expect(screen).toHavePathname('/review');
  });
});

it("merging into another company's event warns first", async () => {
  saveNextVersion({
    review: { mergeCandidates: [createStockEvent('FWRY', { titleEn: 'Fawry pays', review: {} })] },
  });
  await renderRoute(`${REVIEW_PATH}/merge`);
  await pressButton('Fawry pays');
  expect(screen.getByText(/These events are about different companies/)).toBeOnTheScreen();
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
