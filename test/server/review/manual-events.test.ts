import { DAY_MS } from '@egx/rules/durations';
import { beforeEach, describe, expect, test } from 'vitest';
import { createUser, getErrorCode } from '../../support/accounts';
import { correctFacts, EVENT_FIELDS, fetchReviewEvent, ingestItem, mutateEvent } from '../../support/review';
import { startReviewServer } from './setup';

const RATE_CUT = {
  decision: 'cut',
  changeBasisPoints: 100,
  depositRatePercent: 19,
  lendingRatePercent: 20,
  url: 'https://cbe.example/statement',
};
const RATE_REPORT = {
  kind: 'news',
  sourceName: 'paper.example',
  symbol: null,
  title: 'البنك المركزي المصري يخفض أسعار الفائدة 1%',
};
const STATEMENT = {
  titleAr: 'تعديل مواعيد جلسة التداول',
  companyIds: [],
  origin: 'egx',
  url: 'https://egx.example/1',
};

const { server } = await startReviewServer();

let editor;
beforeEach(async () => {
  // These events name no company, so only time keeps those of different tests apart.
  server.setTime(new Date(server.runtime.now().getTime() + 30 * DAY_MS).toISOString());
  editor = await createUser(server, { role: 'editor' });
});

async function ingestRateReport() {
  return fetchReviewEvent(editor, await ingestItem(server, RATE_REPORT));
}

async function addRateDecision(changes = {}, { author = editor, replacedVersion = null } = {}) {
  const response = await author.executeQuery(
    `mutation ($input: RateDecisionInput!, $replacedVersion: Int) {
      event: addRateDecision(input: $input, replacedVersion: $replacedVersion) { ${EVENT_FIELDS} }
    }`,
    { input: { ...RATE_CUT, ...changes }, replacedVersion },
  );
  return { ...response, event: response.data?.event };
}

async function addEvent(changes = {}, ipoTerms = null, action = null) {
  const response = await editor.executeQuery(
    `mutation ($input: ManualEventInput!, $ipoTerms: IpoTermsInput, $action: ManualActionInput) {
      event: addEvent(input: $input, ipoTerms: $ipoTerms, action: $action) {
        ${EVENT_FIELDS} facts { ... on IpoFacts { pricePerShare currency subscriptionEnd } }
      }
    }`,
    { input: { ...STATEMENT, ...changes }, ipoTerms, action },
  );
  return { ...response, event: response.data?.event };
}

function listCompanyIds(ticker) {
  return [server.runtime.companies.getDirectory().findBySymbol(ticker).id];
}

describe('a rate decision', () => {
  test('it is published as official, with composed text', async () => {
    const { event } = await addRateDecision();
    expect(event).toMatchObject({
      standing: 'official',
      importance: 5,
      titleEn: expect.stringMatching(/^Central bank cuts .*19%/),
      whyAr: expect.any(String),
      review: { status: 'published', history: [{ type: 'add_event', editorEmail: editor.email }] },
    });
  });

  test('its source is the central bank, with the link', async () => {
    const { event } = await addRateDecision();
    expect(event.review.sourceTexts[0].source).toMatchObject({
      publisherNameEn: 'Central Bank of Egypt',
      url: RATE_CUT.url,
    });
  });

  test('a later press report joins it', async () => {
    const { event } = await addRateDecision();
    expect(await ingestRateReport()).toMatchObject({ id: event.id, sourceCount: 2 });
  });

  test('it makes an earlier press report official', async () => {
    const report = await ingestRateReport();
    expect((await addRateDecision()).event).toMatchObject({ id: report.id, standing: 'official' });
  });

  test('entering it again corrects it', async () => {
    const { event: mistyped } = await addRateDecision({ depositRatePercent: 18 });
    const { event } = await addRateDecision();
    expect(event).toMatchObject({ id: mistyped.id, sourceCount: 1, titleEn: expect.stringContaining('19%') });
  });

  test("another editor's entry fails with the current version and title", async () => {
    const { event } = await addRateDecision({ depositRatePercent: 18 });
    const { errors } = await addRateDecision({}, { author: await createUser(server, { role: 'editor' }) });
    expect(errors[0].extensions).toEqual({
      code: 'VERSION_CONFLICT',
      currentEvent: { version: event.review.version, titleAr: event.titleAr, titleEn: event.titleEn },
    });
  });

  test('another editor corrects it by naming the current version', async () => {
    const { event: mistyped } = await addRateDecision({ depositRatePercent: 18 });
    const author = await createUser(server, { role: 'editor' });
    const { event } = await addRateDecision({}, { author, replacedVersion: mistyped.review.version });
    expect(event).toMatchObject({ id: mistyped.id, titleEn: expect.stringContaining('19%') });
  });

  test('a lending rate below the deposit rate is refused', async () => {
    const { errors } = await addRateDecision({ lendingRatePercent: 2 });
    expect(errors).toMatchObject([{ extensions: { code: 'INVALID_INPUT', field: 'lendingRatePercent' } }]);
  });
});

test('an IPO keeps its terms', async () => {
  const terms = { pricePerShare: 12.5, subscriptionEnd: '2027-09-16' };
  const { event } = await addEvent({ titleAr: 'طرح أسهم شركة واحة الزيتون في البورصة' }, terms);
  expect(event).toMatchObject({ topic: 'ipo', importance: 3, facts: { ...terms, currency: 'EGP' } });
});

describe('an IPO that is entered again', () => {
  const titleAr = 'طرح أسهم شركة واحة الزيتون في البورصة';

  test('has the new terms after their confirmation, although the English title was left out', async () => {
    await addEvent({ titleAr, titleEn: 'Olive Oasis share offering' }, { pricePerShare: 12.5 });
    const { event } = await addEvent({ titleAr }, { pricePerShare: 14 });
    const { event: confirmed } = await mutateEvent(editor, 'approveEvent', event, { confirmsFigures: true });
    expect(confirmed.review.actions[0].facts).toContainEqual({
      name: 'pricePerShare',
      value: '14',
      sourceValue: '14',
    });
  });

  test('replaces a correction of the first entry', async () => {
    await correctFacts(editor, (await addEvent({ titleAr }, { pricePerShare: 12.5 })).event, {
      pricePerShare: 13,
    });
    expect((await addEvent({ titleAr }, { pricePerShare: 14 })).event.facts.pricePerShare).toBe(14);
  });
});

test('a dividend is worded from its entered facts', async () => {
  const action = { topic: 'dividend', stage: 'declared', facts: [{ name: 'perShare', value: '1.5' }] };
  const { event } = await addEvent(
    { titleAr: 'توزيع نقدي', companyIds: listCompanyIds('FWRY') },
    null,
    action,
  );
  expect(event.titleEn).toMatch(/^Fawry pays EGP.1\.50 a share/);
});

test('one title for two companies on one day gives two events', async () => {
  const titleAr = 'إيقاف التعامل على أسهم الشركة';
  const { event: first } = await addEvent({ titleAr, companyIds: listCompanyIds('COMI') });
  const { event: second } = await addEvent({ titleAr, companyIds: listCompanyIds('SWDY') });
  expect([await fetchReviewEvent(editor, first.id), second]).toMatchObject([
    { companies: [{ symbol: 'COMI.CA' }] },
    { companies: [{ symbol: 'SWDY.CA' }] },
  ]);
});

test.each([
  ['the same title', STATEMENT.titleAr],
  ['a similar title', `${STATEMENT.titleAr} غدًا`],
])('a hidden event that is entered again under %s is published', async (_name, titleAr) => {
  const companyIds = listCompanyIds('ETEL');
  await mutateEvent(editor, 'setEventHidden', (await addEvent({ companyIds })).event, { isHidden: true });
  expect((await addEvent({ companyIds, titleAr })).event).toMatchObject({
    titleAr,
    review: { status: 'published' },
  });
});

describe('any other statement', () => {
  test('it keeps its text in both languages, as one source', async () => {
    const text = { titleEn: 'Trading hours change', summaryAr: 'تبدأ الجلسة في العاشرة والنصف صباحًا.' };
    const { event } = await addEvent(text);
    expect(event).toMatchObject({ ...text, titleAr: STATEMENT.titleAr, importance: 2, sourceCount: 1 });
  });

  test('its topic is read from its text', async () => {
    const companyIds = listCompanyIds('FWRY');
    const { event } = await addEvent({ titleAr: 'إيقاف التعامل على أسهم الشركة', companyIds });
    expect(event).toMatchObject({ topic: 'halt', importance: 4, companies: [{ symbol: 'FWRY.CA' }] });
  });

  test('its companies are read from its text when the editor chose none', async () => {
    const { event } = await addEvent({ titleAr: '«جهينة» تفتتح مصنعًا في أسوان', origin: 'press' });
    expect(event.companies).toEqual([{ symbol: 'JUFO.CA' }]);
  });

  test('a press statement is reported, and its link names the publisher', async () => {
    const { event } = await addEvent({ origin: 'press', url: 'https://www.almalnews.com/story' });
    expect(event).toMatchObject({
      standing: 'reported',
      review: { sourceTexts: [{ source: { publisherNameEn: 'Al Mal' } }] },
    });
  });

  test.each([{ url: 'javascript:alert(1)' }, { titleAr: 'ننصح بشراء السهم' }, { companyIds: ['NONE'] }])(
    '%j is refused',
    async (changes) => {
      expect(getErrorCode(await addEvent(changes))).toBe('INVALID_INPUT');
    },
  );
});
