import { ReviewCard } from '@egx/app/features/review/review-card';
import { screen } from '@testing-library/react-native';
import { createEvent } from '../../support/events';
import { renderInApp } from '../../support/render';

it('renders a flag reason that this release does not know', () => {
  const review = { status: 'pending', flagReasons: ['unverified_source'], openReportCount: 0 };
  renderInApp(<ReviewCard event={createEvent({ review })} onPress={jest.fn()} />);
  expect(screen.getByText('Flagged for review')).toBeOnTheScreen();
});
