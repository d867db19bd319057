import { containsAdvice } from '@egx/rules/advice';
import { calendarDateSchema } from '@egx/rules/calendar';
import { sanitizeLine } from '@egx/rules/sanitize';
import { object, string, type InferType } from 'yup';
import { containsInvestmentClaim } from './investment-claims';

const MAX_ADVERTISER_LENGTH = 60;
const MAX_TEXT_LENGTH = 160;
const MAX_URL_LENGTH = 2000;
/** Requires a domain name, and refuses the credentials that could disguise it. */
const HTTPS_URL_PATTERN = /^https:\/\/([a-z\d-]+\.)+[a-z][a-z\d-]+([/?#]\S*)?$/i;

const lineSchema = string()
  .transform((value: unknown) => (typeof value === 'string' ? sanitizeLine(value) : value))
  .required();

const shownTextSchema = lineSchema.test({
  name: 'advice',
  message: '${path} reads as investment advice',
  skipAbsent: true,
  test: (text) => !containsAdvice(text, 'strict') && !containsInvestmentClaim(text),
});

export const campaignIdSchema = lineSchema
  .lowercase()
  .matches(/^[\w-]{1,64}$/, 'id must be up to 64 Latin letters, digits, hyphens and underscores');

export const campaignSchema = object({
  id: campaignIdSchema,
  advertiserAr: shownTextSchema.max(MAX_ADVERTISER_LENGTH),
  advertiserEn: shownTextSchema.max(MAX_ADVERTISER_LENGTH),
  textAr: shownTextSchema.max(MAX_TEXT_LENGTH),
  textEn: shownTextSchema.max(MAX_TEXT_LENGTH),
  url: lineSchema.max(MAX_URL_LENGTH).test({
    name: 'url',
    message: '${path} must be an https:// link',
    skipAbsent: true,
    test: (url) => HTTPS_URL_PATTERN.test(url) && URL.canParse(url),
  }),
  startDate: calendarDateSchema.required(),
  endDate: calendarDateSchema
    .required()
    .test('order', '${path} must not be before startDate', (endDate, { parent }) => {
      const { startDate } = parent as { startDate?: string };
      return !endDate || !startDate || endDate >= startDate;
    }),
});
export type CampaignInput = InferType<typeof campaignSchema>;
