import { expect, test } from 'vitest';
import { readTopic } from '../../support/reading';

test.each([
  [
    'عرض شراء إجباري حتى 90% وبحد أدنى 51% من أسهم الواحة بسعر 41.5 جنيه للسهم',
    { action: 'tender_offer', stakePercent: 90, pricePerShare: 41.5, currency: 'EGP' },
  ],
  [
    'Mandatory tender offer for up to 100% of Oasis at EGP 41.5 per share',
    { action: 'tender_offer', stakePercent: 100, pricePerShare: 41.5, currency: 'EGP' },
  ],
  [
    'البردي تستحوذ على 60% من الواحة مقابل 1.2 مليار جنيه',
    { action: 'acquisition', stakePercent: 60, value: 1.2e9, currency: 'EGP' },
  ],
  [
    'Papyrus sells 15% stake in Oasis in $40m deal',
    { action: 'stake_sale', stakePercent: 15, value: 4e7, currency: 'USD' },
  ],
  [
    'Tender offer by Papyrus, which owns 30% of the shares, to buy 10%',
    { action: 'tender_offer', stakePercent: 10 },
  ],
  ['مساهم يخفض حصته في الواحة من 12% إلى 9.5%', { action: 'stake_sale', resultingStakePercent: 9.5 }],
  ['Papyrus to acquire Oasis at a 30% premium, valuing it at EGP 9bn', { action: 'acquisition' }],
  [
    'Papyrus raises its tender offer price from EGP 40 to EGP 44 per share',
    { action: 'tender_offer', pricePerShare: 44, currency: 'EGP' },
  ],
  ['الاستحواذ على حتى 60% من أسهم الواحة', { action: 'acquisition' }],
  ['اندماج الواحة والبردي بعد أرباح بقيمة 90 مليون جنيه', { action: 'merger' }],
])('reads the deal "%s"', (title, expected) => {
  expect(readTopic('deal', title).facts).toEqual(expected);
});
