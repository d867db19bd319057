import { nativeSharing } from '@egx/app/device/native-sharing';
import { redirectSystemPath } from '@egx/app/routes/+native-intent';
import { screen } from '@testing-library/react-native';
import { fillField, fillSearchField, pressButton } from '../support/actions';
import { api, failRequest, interceptOperation } from '../support/api';
import { API_URL, renderRoute } from '../support/app';
import { createCompany, createStockEvent, TEST_TIME } from '../support/records';
import { readStoredText } from '../support/storage';

const MESSAGE = 'Juhayna pays EGP 5 a share';
const event = createStockEvent('JUFO', { titleEn: 'Juhayna declares EGP 2 a share' });
const check = {
  verdict: 'differs',
  headlineEn: 'Official, but the figure differs',
  checkedAt: TEST_TIME,
  companies: [createCompany('JUFO')],
  highlights: [{ start: 0, end: 7 }],
  differences: [{ claimedEn: 'EGP 5', publishedEn: 'EGP 2' }],
  event,
  thread: [event],
};
const sharing = { ...nativeSharing, shareText: jest.fn(), takeIncomingText: jest.fn() };

async function receiveShare(text) {
  sharing.takeIncomingText.mockReturnValueOnce(text);
  await renderRoute(redirectSystemPath({ path: 'egxnews://expo-sharing' }), { services: { sharing } });
}

beforeEach(() => {
  api.checkMessage.mockReturnValue(check);
});

it('a shared message is answered with both figures', async () => {
  await receiveShare(MESSAGE);
  expect(screen.getByText('EGP 5')).toBeOnTheScreen();
  expect(screen.getByText('EGP 2')).toBeOnTheScreen();
});

it('another link is not redirected', () => {
  expect(redirectSystemPath({ path: 'egxnews://event/1' })).toBe('egxnews://event/1');
});

it('a message that is pasted into search is checked', async () => {
  await renderRoute('/search', { services: { sharing } });
  await fillSearchField(MESSAGE);
  expect(screen).toHavePathname('/check');
  expect(api.checkMessage).toHaveBeenCalledWith({ text: MESSAGE });
});

it('a typed text that is checked is not saved as a recent search', async () => {
  await renderRoute('/search', { services: { sharing } });
  await fillSearchField('Juhayna delisted');
  await pressButton('Is this official?');
  expect(api.checkMessage).toHaveBeenCalledWith({ text: 'Juhayna delisted' });
  expect(await readStoredText()).not.toContain('Juhayna delisted');
});

it('the forwarded answer ends with the link of its event', async () => {
  await receiveShare(MESSAGE);
  await pressButton('Send the answer with its source');
  const lines = sharing.shareText.mock.lastCall[0].split('\n');
  expect(lines).toContain('In the message: EGP 5. Published: EGP 2.');
  expect(lines.at(-1)).toBe(`${API_URL}/event/${event.id}?lang=en`);
});

it('an older event is not forwarded as the source', async () => {
  api.checkMessage.mockReturnValue({ ...check, verdict: 'nothing_found', differences: [] });
  await receiveShare(MESSAGE);
  await pressButton('Send the answer');
  expect(sharing.shareText.mock.lastCall[0]).not.toContain('/event/');
});

it('the answer offers to follow the stock', async () => {
  await receiveShare(MESSAGE);
  await pressButton('Follow JUFO for its next filing');
  expect(screen.getByText('In my stocks')).toBeOnTheScreen();
});

it('a message above the limit is checked only after it is shortened', async () => {
  await receiveShare(MESSAGE.repeat(50));
  expect(api.checkMessage).not.toHaveBeenCalled();
  await fillField('Message', MESSAGE);
  await pressButton('Check');
  expect(api.checkMessage).toHaveBeenCalledWith({ text: MESSAGE });
});

it('a failed check is answered on retry', async () => {
  await renderRoute('/search', { services: { sharing } });
  interceptOperation('CheckMessage', failRequest);
  await fillSearchField(MESSAGE);
  await pressButton('Try again');
  expect(screen.getByRole('heading', { name: check.headlineEn })).toBeOnTheScreen();
});
