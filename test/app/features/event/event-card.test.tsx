import { EventCard } from '@egx/app/components/event/event-card';
import { addWatchItem, setOwned, setShareCount } from '@egx/app/stores/watchlist-store';
import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { COMPANY, createEvent } from '../../support/events';
import { renderInApp } from '../../support/render';

// Jest's default of 2 counts as large text, which takes the place of the key figure.
beforeEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1));

it.each([
  [2, 'مصدران'],
  [6, '6 مصادر'],
  [11, '11 مصدرًا'],
  [100, '100 مصدر'],
])('words a source count of %i in Arabic with Western digits', (sourceCount, expected) => {
  renderInApp(<EventCard event={createEvent({ sourceCount })} />, { language: 'ar' });
  expect(screen.getByText(new RegExp(`^${expected} · `))).toBeOnTheScreen();
});

it.each([
  ['official', 'Official filing'],
  ['reported', 'Unconfirmed report'],
  ['denied', 'Denied by the company'],
])('labels the standing %s', (standing, expected) => {
  renderInApp(<EventCard event={createEvent({ standing })} />);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('tags a title that exists only in the other language', () => {
  renderInApp(<EventCard event={createEvent({ titleEn: null })} />);
  expect(screen.getByText('توزيع نقدي')).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('In Arabic')).toBeOnTheScreen();
});

it('shows only the Cairo time inside the section of its day', () => {
  renderInApp(<EventCard event={createEvent()} sectionDay="2026-06-18" />);
  expect(screen.getByText('9:02 AM')).toBeOnTheScreen();
});

it('marks a followed stock without the owner line', () => {
  addWatchItem(COMPANY.id);
  renderInApp(<EventCard event={createEvent()} />);
  expect(screen.getByLabelText('In your stocks')).toBeOnTheScreen();
  expect(screen.queryByText(/You own/)).toBeNull();
});

it('labels the owned stock when the event has several companies', () => {
  addWatchItem(COMPANY.id);
  setOwned(COMPANY.id, true);
  renderInApp(
    <EventCard event={createEvent({ companies: [{ id: 'company-2', symbol: 'WXYZ.CA' }, COMPANY] })} />,
  );
  expect(screen.getByRole('button')).toHaveTextContent(/ABCDYou own this$/);
});

it('renders a topic that this release does not know', () => {
  renderInApp(<EventCard event={createEvent({ topic: 'future_topic', companies: [] })} />);
  expect(screen.getByText('Other')).toBeOnTheScreen();
});

it('labels a standing that this release does not know as unconfirmed', () => {
  renderInApp(<EventCard event={createEvent({ standing: 'retracted' })} />);
  expect(screen.getByText('Unconfirmed report')).toBeOnTheScreen();
});

it('shows both actions of a filing, and what each gives the owner', () => {
  addWatchItem(COMPANY.id);
  setOwned(COMPANY.id, true);
  setShareCount(COMPANY.id, 400);
  const bonus = {
    topic: 'capital',
    action: 'bonus',
    stage: 'declared',
    titleEn: 'Bonus issue',
    facts: { __typename: 'CapitalFacts', currency: null, shareRatio: 0.25 },
  };
  const facts = { __typename: 'DividendFacts', currency: 'EGP', perShare: 1.5 };
  renderInApp(<EventCard event={createEvent({ facts, otherActions: [bonus] })} />);
  expect(screen.getByText('Bonus issue')).toBeOnTheScreen();
  expect(screen.getByText(/EGP 600 before tax.*another 100 shares/)).toBeOnTheScreen();
});

it('shows the amount of a dividend as its key figure', () => {
  const keyFacts = { __typename: 'DividendFacts', perShare: 1.9, currency: 'EGP' };
  renderInApp(<EventCard event={createEvent({ keyFacts })} />);
  expect(screen.getByRole('button')).toHaveTextContent(/1\.90EGP a share/);
});

it.each([{ stage: 'cancelled' }, { standing: 'reported' }, { hasWithdrawnTerms: true }])(
  'shows no key figure with %o',
  (overrides) => {
    const keyFacts = { __typename: 'DividendFacts', perShare: 1.9, currency: 'EGP' };
    renderInApp(<EventCard event={createEvent({ keyFacts, ...overrides })} />);
    expect(screen.getByRole('button')).not.toHaveTextContent(/1\.90/);
  },
);

it('charts results that have four quarters', () => {
  renderInApp(<EventCard event={createEvent({ topic: 'results', quarterlyProfits: [1, 2, null, 3, 4] })} />);
  expect(screen.getByLabelText('Chart of net profit by quarter')).toBeOnTheScreen();
});
