import { describe, expect, it } from 'vitest';
import { createCompany, createFiling, createQuotes, deriveFromItems } from '../../../support/derived-events';

const DIVIDEND = { perShare: 1.9, currency: 'EGP', cutOffDate: '2027-01-19' };
const TENDER_OFFER = { action: 'tender_offer', pricePerShare: 48, currency: 'EGP' };
const OFFER_WITHOUT_TARGET = { ...TENDER_OFFER, hasUnknownTarget: true };

function composeText(topic, facts, overrides = {}) {
  return deriveFromItems([createFiling(topic, facts, overrides)], { quotes: createQuotes() }).text;
}

describe('composed titles', () => {
  it.each([
    ['dividend', 'declared', DIVIDEND, '«سنابل الدلتا» توزع 1.90 جنيه للسهم، ونهاية الحق 19 يناير'],
    ['dividend', 'proposed', DIVIDEND, '«سنابل الدلتا» تقترح توزيع 1.90 جنيه للسهم'],
    ['assembly', 'postponed', { date: '2027-02-02' }, '«سنابل الدلتا» – تأجيل جمعية عامة إلى 2 فبراير'],
    ['dividend', 'postponed', DIVIDEND, '«سنابل الدلتا» – تأجيل توزيع 1.90 جنيه للسهم'],
    [
      'capital',
      'proposed',
      { action: 'bonus', shareRatio: 0.5 },
      '«سنابل الدلتا» تقترح توزيع أسهم مجانية بواقع سهم واحد لكل سهمين',
    ],
    ['deal', 'approved', TENDER_OFFER, 'الموافقة على عرض شراء لأسهم «سنابل الدلتا» بسعر 48 جنيهًا للسهم'],
    [
      'halt',
      'declared',
      { action: 'suspension', date: '2027-01-07', time: '10:35' },
      'إيقاف التداول على سهم «سنابل الدلتا» من الساعة 10:35 ص يوم 7 يناير',
    ],
    [
      'assembly',
      'unstated',
      { type: 'extraordinary', date: '2027-01-26' },
      '«سنابل الدلتا» تدعو إلى جمعية عامة غير عادية يوم 26 يناير',
    ],
    [
      'rate',
      'unstated',
      { decision: 'cut', changeBasisPoints: 200 },
      'البنك المركزي يخفض أسعار الفائدة بمقدار نقطتين مئويتين',
    ],
  ])('words %s at the stage %s', (topic, stage, facts, expected) => {
    expect(composeText(topic, facts, { stage }).title.ar).toBe(expected);
  });

  it.each([
    ['halt', 'intended', { action: 'delisting' }, 'Possible delisting of Delta Sanabel'],
    ['halt', 'unstated', { action: 'delisting' }, 'Notice on delisting of Delta Sanabel'],
    ['deal', 'unstated', { action: 'tender_offer' }, 'Notice on tender offer for Delta Sanabel'],
    ['deal', 'proposed', OFFER_WITHOUT_TARGET, 'Delta Sanabel – proposed tender offer at EGP 48 a share'],
    ['halt', 'proposed', { action: 'delisting' }, 'Proposed delisting of Delta Sanabel'],
    ['deal', 'cancelled', TENDER_OFFER, 'Not going ahead: tender offer for Delta Sanabel at EGP 48 a share'],
  ])('starts the English title of a %s with the stage %s', (topic, stage, facts, expected) => {
    expect(composeText(topic, facts, { stage }).title.en).toBe(expected);
  });

  it('gives a bank a masculine verb', () => {
    expect(composeText('dividend', DIVIDEND, { companyIds: ['MNRA'] }).title.ar).toContain(
      '«بنك المنارة» يوزع',
    );
  });

  it('labels a correction', () => {
    expect(composeText('dividend', DIVIDEND, { stage: 'correction' }).title.en).toMatch(/^Revised: /);
  });

  it('falls back to the ticker for a company without a name', () => {
    const { text } = deriveFromItems([createFiling('dividend', DIVIDEND)], {
      companies: [createCompany('SNBL')],
    });
    expect(text.title.en).toMatch(/^SNBL pays/);
  });
});

describe('dividend wording', () => {
  it('names the price and the day of a yield', () => {
    expect(composeText('dividend', DIVIDEND).why.en).toContain(
      '6.1% of the share price of EGP 31.15 on 7 January',
    );
  });

  it('gives a dollar dividend on a pound share no yield', () => {
    const text = composeText('dividend', { ...DIVIDEND, perShare: 0.3, currency: 'USD' });
    expect(text.title.ar).toContain('0.30 دولار');
    expect(text.why.ar).not.toContain('%');
  });

  it('lists each instalment', () => {
    const instalments = [
      { perShare: 1, paymentDate: '2027-01-24' },
      { perShare: 0.9, paymentDate: '2027-06-24' },
    ];
    expect(composeText('dividend', { ...DIVIDEND, instalments }).summary.ar).toContain(
      'على قسطين: جنيه واحد في 24 يناير، ثم 0.90 جنيه في 24 يونيو',
    );
  });

  it('gives a cancelled dividend no date and no yield', () => {
    expect(JSON.stringify(composeText('dividend', DIVIDEND, { stage: 'cancelled' }))).not.toMatch(
      /January|%/,
    );
  });
});

describe('tender offer wording', () => {
  it('compares the offer with the share price', () => {
    expect(composeText('deal', TENDER_OFFER).why.en).toContain('54.1% above the share price of EGP 31.15');
  });

  it('does not explain how to take part in a refused offer', () => {
    expect(composeText('deal', TENDER_OFFER, { stage: 'cancelled' }).why.en).toBe(
      'This step was refused or decided against, so any terms and dates announced for it do not apply.',
    );
  });
});

it('states no ceiling for a completed tender offer', () => {
  const { title } = composeText('deal', { ...TENDER_OFFER, stakePercent: 35 }, { stage: 'completed' });
  expect(title.en).toBe('Tender offer for Delta Sanabel at EGP 48 a share completed');
});

it('states no premium for an offer whose target is unknown', () => {
  expect(composeText('deal', OFFER_WITHOUT_TARGET).why.en).not.toContain('%');
});
