import { expect, test } from 'vitest';
import { createWatcher } from '../../support/alerts';
import {
  advanceTime,
  createCompanyRelease,
  listNotifiedEventIds,
  publishItems,
  server,
  setUpAlertServer,
} from '../alerts/fixtures';

const OFFER = {
  ar: 'إيداع مشروع عرض شراء إجباري على أسهم الشركة بسعر 90 جنيه للسهم',
  en: 'Deposit of a draft mandatory tender offer for the shares at EGP 90 per share',
};
const REFUSAL = { ar: 'عدم قبول مشروع عرض الشراء الإجباري', en: 'FRA refused the mandatory tender offer' };

setUpAlertServer();

test('the refusal of a tender offer alerts as widely as the offer', async () => {
  const alertedUser = await createWatcher(server, { alertThreshold: 5 });
  const offerId = await publishItems(createCompanyRelease(OFFER));
  advanceTime({ days: 12 });
  const laterUser = await createWatcher(server);
  const refusalId = await publishItems(createCompanyRelease(REFUSAL));
  expect([alertedUser, laterUser].map(listNotifiedEventIds)).toEqual([[offerId, refusalId], [refusalId]]);
});
