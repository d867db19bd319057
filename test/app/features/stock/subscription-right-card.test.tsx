import { SubscriptionRightCard } from '@egx/app/features/stock/subscription-right-card';
import { screen } from '@testing-library/react-native';
import { renderInApp } from '../../support/render';

const RIGHT = {
  symbol: 'NPML_R1.CA',
  last: 0.554,
  changePct: -5,
  currency: 'EGP',
  asOf: '2026-08-16T08:30:00Z',
};

it("shows a right's symbol and its delayed price", () => {
  renderInApp(<SubscriptionRightCard right={RIGHT} />);
  for (const text of ['NPML_R1', /0\.554/, /Delayed/]) expect(screen.getByText(text)).toBeOnTheScreen();
});
