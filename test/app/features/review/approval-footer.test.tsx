import { ApprovalFooter } from '@egx/app/features/review/event/approval-footer';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEvent } from '../../support/events';
import { renderInApp } from '../../support/render';

const REVIEW = {
  version: 1,
  status: 'published',
  flagReasons: ['implausible_figures'],
  openReports: [],
  sourceTexts: [
    { source: { id: '1', title: 'Filing' }, body: 'Dividend: 875', hasWithheldFigures: true },
    { source: { id: '2', title: 'Press report' }, body: 'Dividend: 0.875', hasWithheldFigures: false },
  ],
};

async function openFiguresSheet(handleRequest) {
  renderInApp(<ApprovalFooter event={createEvent({ review: REVIEW })} />, { handleRequest });
  fireEvent.press(screen.getByRole('button', { name: 'Check the figures' }));
  await screen.findByText('Filing');
}

it('shows only the withheld figures before an approval', async () => {
  await openFiguresSheet();
  expect(screen.getByText(/^Dividend/)).toHaveTextContent('Dividend: 875');
});

it.each([
  ['Approve without the figures', false],
  ['The figures are right: show them', true],
])('"%s" sends confirmsFigures: %s', async (name, confirmsFigures) => {
  const handleRequest = jest.fn().mockRejectedValue(new Error('Network request failed'));
  await openFiguresSheet(handleRequest);
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  expect(handleRequest.mock.lastCall).toMatchObject([{ variables: { confirmsFigures } }]);
});
