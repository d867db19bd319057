import { useOnboarding } from '@egx/app/stores/onboarding-store';
import { SECOND_MS } from '@egx/rules/durations';
import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  pressElement,
  queryEventCards,
} from '../support/actions';
import { api, createApiError, serverData } from '../support/api';
import { renderRoute, seedSession } from '../support/app';
import { createCompany, createQuote, createStockEvent } from '../support/records';

const company = createCompany('JUFO', { quote: createQuote(80), tradingState: 'closed' });
const event = createStockEvent('JUFO', {
  companies: [company],
  whyEn: 'Shareholders would get EGP 0.50 a share.',
  importanceReasons: [{ code: 'dividend', points: 3 }],
  sources: [
    { id: '1', lang: 'en', title: 'Board proposes cash dividend', url: 'https://exchange.example/1' },
  ],
});
const EVENT_PATH = `/event/${event.id}`;

beforeEach(() => {
  serverData.companies = [company];
  serverData.events = [event];
});

it('the detail explains the event, its importance and its source', async () => {
  await renderRoute(EVENT_PATH);
  expect(screen.getByRole('heading', { name: 'Why it matters' })).toBeOnTheScreen();
  expect(screen.getByText(/^Its importance is \d of 5, based on: cash dividend/)).toBeOnTheScreen();
  expect(screen.getByRole('link')).toHaveTextContent(/Board proposes cash dividend/);
  expect(screen.getByText(/not investment advice/)).toBeOnTheScreen();
});

it('following a stock from the detail marks its card in the feed', async () => {
  await renderRoute('/');
  await pressElement(queryEventCards()[0]);
  await pressButton('Follow JUFO');
  await pressButton('Back');
  expect(within(queryEventCards()[0]).getByLabelText('In your stocks')).toBeOnTheScreen();
});

it('an affected stock shows its price, and opens its page', async () => {
  await renderRoute(EVENT_PATH);
  expect(screen.getByRole('button', { name: /EGP 80\.00/ })).toHaveTextContent(/Market closed/);
  await pressButton(/EGP 80\.00/);
  expect(screen).toHavePathname('/stock/JUFO');
});

it('a thread leads from a suspension to its resumption', async () => {
  const thread = [
    ['Trading is suspended', { code: 'suspension', points: 4 }],
    ['Trading resumes', { code: 'resumption', points: 3 }],
  ].map(([titleEn, reason]) =>
    createStockEvent('JUFO', {
      topic: 'halt',
      titleEn,
      reportedTitleEn: titleEn,
      importanceReasons: [reason],
    }),
  );
  serverData.events = thread.map((stage) => ({ ...stage, thread }));
  await renderRoute(`/event/${thread[0].id}`);
  expect(screen.getByText(/based on: trading suspension/)).toBeOnTheScreen();

  await pressButton('Trading resumes');
  expect(screen.getByText(/based on: trading resumption/)).toBeOnTheScreen();
});

it('a link to an unknown event leads back to the feed', async () => {
  await renderRoute('/event/unknown');
  expect(screen.getByText('This event is not available')).toBeOnTheScreen();
  await pressButton('Go to the feed');
  expect(queryEventCards()).toHaveLength(1);
});

it.each([
  ['language', 'Continue', 'I understand', 'notice'],
  ['notice', 'I understand', 'Skip for now', 'stocks'],
])(
  'a double tap in the %s step of onboarding advances one step',
  async (step, label, nextLabel, expectedStep) => {
    useOnboarding.setState({ step });
    await renderRoute(EVENT_PATH);
    await advanceTime(SECOND_MS);
    await pressButton(label);
    await advanceTime(300);
    await pressButton(nextLabel);
    expect(useOnboarding.getState().step).toBe(expectedStep);
  },
);

it('a link opens its event only after onboarding', async () => {
  useOnboarding.setState({ step: 'language' });
  await renderRoute(EVENT_PATH);
  await advanceTime(SECOND_MS);
  await pressButton('Continue');
  expect(screen.queryByText(event.titleEn)).toBeNull();

  await advanceTime(SECOND_MS);
  await pressButton('I understand');
  await advanceTime(SECOND_MS);
  await pressButton('Skip for now');
  expect(screen.getByRole('heading', { name: event.titleEn })).toBeOnTheScreen();
  await pressButton('Back');
  expect(queryEventCards()).toHaveLength(1);
});

it('a guest who reports a problem is invited to sign in', async () => {
  await renderRoute(EVENT_PATH);
  await pressButton('Report a problem');
  await pressButton('Sign in');
  expect(screen).toHavePathname('/sign-in');
});

it('a failed report keeps its note', async () => {
  api.reportEvent.mockRejectedValue(createApiError('INTERNAL'));
  seedSession();
  await renderRoute(EVENT_PATH);
  await pressButton('Report a problem');
  await pressControl('radio', 'Wrong information');
  await fillField(/^Details/, 'The amount looks low');
  await pressButton('Send report');

  expect(screen.getByText(/The report was not sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Details/)).toHaveDisplayValue('The amount looks low');
});

it('shows the steps of the matter, with those that have no date yet', async () => {
  const steps = [
    { kind: 'proposal', labelEn: 'Proposal', date: '2026-06-14' },
    { kind: 'cut_off', labelEn: 'Cut-off', date: null },
  ];
  serverData.events = [{ ...event, steps }];
  await renderRoute(EVENT_PATH);
  for (const text of ['Proposal', '14 June', 'Cut-off', 'No date yet'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it('a revised event says what changed, and leads to the correction', async () => {
  const correction = createStockEvent('JUFO', { titleEn: 'The corrected dividend' });
  serverData.events = [
    { ...event, stateNoteEn: 'A later filing changed this.', latestEventId: correction.id },
    correction,
  ];
  await renderRoute(EVENT_PATH);
  expect(screen.getByText('A later filing changed this.')).toBeOnTheScreen();
  await pressButton('Read the latest update');
  expect(screen).toHavePathname(`/event/${correction.id}`);
});
