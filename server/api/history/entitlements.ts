import type { Payment } from '../../history/payments';
import { SHARE_CHANGE_ACTIONS, type Dividend, type Instalment, type ShareChange } from '../../model/history';
import { builder } from '../builder';

const MAX_INSTALMENT_COUNT = 12;
const ADJUSTED_AMOUNT = { description: 'Per share of today, after later bonus issues and splits.' };

const InstalmentType = builder.objectRef<Instalment>('Instalment').implement({
  fields: (t) => ({
    perShare: t.exposeFloat('perShare'),
    paymentDate: t.expose('paymentDate', { type: 'Date', nullable: true }),
  }),
});

export const DividendType = builder.objectRef<Dividend>('Dividend').implement({
  description: 'A cash dividend in its present terms.',
  fields: (t) => ({
    date: t.expose('date', { type: 'Date', description: 'The cut-off, or else the payment or the filing.' }),
    cutOffDate: t.expose('cutOffDate', { type: 'Date', nullable: true }),
    exDate: t.expose('exDate', { type: 'Date', nullable: true }),
    perShare: t.exposeFloat('perShare', { description: 'As filed, for all instalments together.' }),
    adjustedPerShare: t.exposeFloat('adjustedPerShare', ADJUSTED_AMOUNT),
    currency: t.exposeString('currency'),
    hasWithdrawnTerms: t.exposeBoolean('hasWithdrawnTerms', {
      description: 'A later filing corrected these terms, and its own could not be read.',
    }),
    instalments: t.expose('instalments', {
      type: [InstalmentType],
      description: 'At least one.',
      extensions: { maxItems: MAX_INSTALMENT_COUNT },
    }),
    eventId: t.exposeID('eventId'),
  }),
});

export const PaymentType = builder.objectRef<Payment>('DividendPayment').implement({
  description: 'One instalment of a dividend.',
  fields: (t) => ({
    isProposed: t.exposeBoolean('isProposed'),
    cutOffDate: t.expose('cutOffDate', { type: 'Date', nullable: true }),
    paymentDate: t.expose('paymentDate', { type: 'Date', nullable: true }),
    perShare: t.exposeFloat('perShare'),
    adjustedPerShare: t.exposeFloat('adjustedPerShare', ADJUSTED_AMOUNT),
    currency: t.exposeString('currency'),
    eventId: t.exposeID('eventId'),
  }),
});

const ShareChangeActionEnum = builder.enumType('ShareChangeAction', { values: SHARE_CHANGE_ACTIONS });

export const ShareChangeType = builder.objectRef<ShareChange>('ShareChange').implement({
  description: "An action that changes every owner's share count at no cost.",
  fields: (t) => ({
    action: t.expose('action', { type: ShareChangeActionEnum }),
    factor: t.exposeFloat('factor', { description: 'Shares after, for each share before.' }),
    exDate: t.expose('exDate', { type: 'Date', description: 'The first day of the new count.' }),
    eventId: t.exposeID('eventId'),
  }),
});
