import { EventFacts } from '@egx/app/features/event/facts/event-facts';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../support/render';

const RESULTS = {
  __typename: 'ResultsFacts',
  basis: 'consolidated',
  currency: 'EGP',
  netProfit: 150e6,
  priorNetProfit: 100e6,
  period: { end: '2026-06-30', monthCount: 6 },
  priorPeriod: { end: '2025-06-30', monthCount: 6 },
  standalone: null,
};

const DIVIDEND = {
  __typename: 'DividendFacts',
  currency: 'EGP',
  perShare: 1.9,
  cutOffDate: '2026-01-19',
  exDate: null,
  paymentDate: '2026-01-24',
  instalments: [],
};

function renderFacts(facts, stage = 'declared', overrides = {}) {
  renderInApp(
    <EventFacts
      event={{
        facts,
        stage,
        standing: 'official',
        otherActions: [],
        factSources: [],
        steps: [],
        ...overrides,
      }}
    />,
  );
}

it('states the profit change of equal periods', () => {
  renderFacts(RESULTS);
  expect(screen.getByText('Profit up 50%')).toBeOnTheScreen();
});

it('states no percentage across a sign change', () => {
  renderFacts({ ...RESULTS, priorNetProfit: -46e6 });
  expect(screen.getByText('Turned to a profit')).toBeOnTheScreen();
  expect(screen.getByText('Loss of EGP 46 million')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

it('states no percentage for periods of different lengths', () => {
  renderFacts({ ...RESULTS, priorPeriod: { end: '2025-12-31', monthCount: 12 } });
  expect(screen.getByText(/not comparable/)).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

it('leads with the consolidated results', () => {
  renderFacts({ ...RESULTS, standalone: { ...RESULTS, basis: 'standalone' } });
  const [first, second] = screen.getAllByRole('heading');
  expect(first).toHaveTextContent('Consolidated net result');
  expect(second).toHaveTextContent('Standalone net result');
});

it('omits a date that the source did not state', () => {
  renderFacts(DIVIDEND);
  expect(screen.getByText('Cut-off')).toBeOnTheScreen();
  expect(screen.queryByText('Ex-date')).toBeNull();
});

it('shows each instalment with its own amount', () => {
  renderFacts({ ...DIVIDEND, instalments: [1.5, 0.4].map((perShare) => ({ ...DIVIDEND, perShare })) });
  expect(screen.getByText('EGP 1.50')).toBeOnTheScreen();
  expect(screen.getByText('EGP 0.40')).toBeOnTheScreen();
});

it('shows no dates for a cancelled dividend', () => {
  renderFacts(DIVIDEND, 'cancelled');
  expect(screen.queryByText('Cut-off')).toBeNull();
});

it("shows a tender offer's price and stake", () => {
  const facts = {
    __typename: 'DealFacts',
    currency: 'EGP',
    pricePerShare: 48,
    stakePercent: 90,
    offerStart: null,
    offerEnd: null,
  };
  renderFacts(facts, 'approved', { action: 'tender_offer' });
  expect(screen.getByText('EGP 48')).toBeOnTheScreen();
  expect(screen.getByText('90%')).toBeOnTheScreen();
});

it("a tap on a figure shows its line of the filing, in the reader's language", async () => {
  const source = { name: 'perShare', value: '1.9', after: '' };
  const factSources = [
    { ...source, lang: 'ar', before: 'قيمة الكوبون : ', figure: '1.900 جنيه' },
    { ...source, lang: 'en', before: 'Dividend per Share : ', figure: 'EGP 1.900' },
  ];
  renderFacts(DIVIDEND, 'declared', { factSources });
  fireEvent.press(screen.getByRole('button', { name: /Dividend per share/ }));
  expect(await screen.findByText('Dividend per Share : EGP 1.900')).toBeOnTheScreen();
});

it('a figure that differs from the filed one is no button', () => {
  const factSources = [
    { name: 'perShare', value: '19', lang: 'en', before: '', figure: 'EGP 19', after: '' },
  ];
  renderFacts(DIVIDEND, 'declared', { factSources });
  expect(screen.queryByRole('button')).toBeNull();
});

it("shows the figures of a filing's other action", () => {
  const otherActions = [
    { topic: 'dividend', stage: 'declared', titleAr: null, titleEn: 'A dividend', facts: DIVIDEND },
  ];
  renderFacts(RESULTS, 'unstated', { otherActions });
  expect(screen.getByText('EGP 1.90')).toBeOnTheScreen();
});
