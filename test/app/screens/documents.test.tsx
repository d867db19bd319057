import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { advanceTime, pressButton, pressControl } from '../support/actions';
import { api, serverData, setOnline } from '../support/api';
import { renderRoute, restartApp, seedSession } from '../support/app';
import { createCompany, createStockEvent } from '../support/records';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const PDF_URL = 'https://exchange.example/files/1.pdf';
const ATTACHMENT = { url: PDF_URL, nameAr: 'قرارات المجلس', nameEn: 'Board decisions', sizeBytes: 1_258_291 };
const PASSAGE = {
  id: '1',
  lang: 'en',
  text: 'The plant has stopped.',
  page: 2,
  pageCount: 3,
  attachmentUrl: PDF_URL,
};
const SCAN = {
  ...PASSAGE,
  text: 'A dividend of EGP […]',
  crop: { uri: 'data:image/webp;base64,AA', width: 900, height: 150 },
};
const SCAN_LABEL = 'Scanned text, read automatically: A dividend of EGP (unconfirmed figure)';

function addEvent(overrides) {
  const event = createStockEvent('COMI', { attachments: [ATTACHMENT], ...overrides });
  serverData.companies = [createCompany('COMI')];
  serverData.events = [event];
  return event;
}

it('lists an attachment with its size, and opens it', async () => {
  await renderRoute(`/event/${addEvent().id}`);
  await pressControl('link', /PDF · 1\.2 MB/);
  expect(openBrowserAsync).toHaveBeenCalledWith(PDF_URL);
});

it("quotes a passage in the reader's language, with its page", async () => {
  const event = addEvent({
    passages: ({ lang }) => [{ ...PASSAGE, lang, text: lang === 'ar' ? 'توقف المصنع' : PASSAGE.text }],
  });
  await renderRoute(`/event/${event.id}`, { language: 'ar' });
  expect(screen.getByText('توقف المصنع')).toBeOnTheScreen();
  expect(screen.getByText('صفحة 2 من 3')).toBeOnTheScreen();
});

it('shows a scan as a labelled picture and not as text', async () => {
  await renderRoute(`/event/${addEvent({ passages: [SCAN] }).id}`);
  expect(screen.getByRole('img', { name: SCAN_LABEL })).toBeOnTheScreen();
  expect(screen.queryByText(/A dividend of/)).toBeNull();
});

it('enlarges a scan', async () => {
  await renderRoute(`/event/${addEvent({ passages: [SCAN] }).id}`);
  await pressButton('Enlarge the scan');
  expect(screen.getByRole('button', { name: 'Shrink the scan' })).toBeOnTheScreen();
});

it('shows the scan of a saved event offline', async () => {
  const event = addEvent({ passages: [SCAN] });
  await renderRoute('/');
  await advanceTime(10_000);
  await setOnline(false);
  await restartApp(`/event/${event.id}`);
  expect(screen.getByRole('img', { name: SCAN_LABEL })).toBeOnTheScreen();
});

it('tells an editor why an attachment was not read', async () => {
  const unreadAttachments = [{ attachment: ATTACHMENT, failure: 'The PDF is encrypted' }];
  const event = addEvent({ review: { status: 'published', unreadAttachments } });
  api.reviewEvent.mockReturnValue(event);
  seedSession({ role: 'editor' });
  await renderRoute(`/review/event/${event.id}`);
  expect(screen.getByText('The PDF is encrypted')).toBeOnTheScreen();
});
