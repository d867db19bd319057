import { MAX_MESSAGE_LENGTH, VERDICTS } from '@egx/rules/message-check';
import { compact } from 'es-toolkit';
import { object, string } from 'yup';
import {
  checkMessage,
  MAX_CLAIM_COUNT,
  MAX_HIGHLIGHT_COUNT,
  MAX_THREAD_EVENT_COUNT,
  type MessageCheck,
} from '../../check/check-message';
import { MAX_DIFFERENCE_COUNT, type WordedDifference } from '../../check/wording';
import type { SourceSpan } from '../../model/reading';
import { parseInput } from '../../platform/validation';
import { getFilingsBehindSince, getNewsCheck } from '../../sources/status';
import { builder } from '../builder';
import { EventType, loadPublishedEvent, TopicEnum } from '../events/event';
import { FIELD_COSTS, getQueryCost } from '../field-limits';
import { CompanyType } from '../market/companies';

/** A message of the maximum length with `MAX_CLAIM_COUNT` claims. */
const CHECK_COST = 40_000;

const checkArgumentsSchema = object({ text: string().max(MAX_MESSAGE_LENGTH) });

const VerdictEnum = builder.enumType('Verdict', {
  description:
    '`differs`: the matter is official, but a filing contradicts or does not state a part of the message. `nothing_found` does not mean false. `unclear`: no company was recognised.',
  values: VERDICTS,
});

const HighlightType = builder.objectRef<SourceSpan>('MessageHighlight').implement({
  description: 'UTF-16 offsets into the message. `end` is exclusive.',
  fields: (t) => ({
    start: t.int({ resolve: ([start]) => start }),
    end: t.int({ resolve: ([, end]) => end }),
  }),
});

const DifferenceType = builder.objectRef<WordedDifference>('MessageDifference').implement({
  description:
    'What the message says, and what was published instead. The latter is null when nothing was found.',
  fields: (t) => ({
    claimedAr: t.string({ resolve: ({ claimed }) => claimed.ar }),
    claimedEn: t.string({ resolve: ({ claimed }) => claimed.en }),
    publishedAr: t.string({ nullable: true, resolve: ({ published }) => published?.ar }),
    publishedEn: t.string({ nullable: true, resolve: ({ published }) => published?.en }),
  }),
});

const MessageCheckType = builder.objectRef<MessageCheck>('MessageCheck').implement({
  fields: (t) => ({
    verdict: t.expose('verdict', { type: VerdictEnum }),
    headlineAr: t.string({ resolve: ({ headline }) => headline.ar }),
    headlineEn: t.string({ resolve: ({ headline }) => headline.en }),
    companies: t.expose('companies', {
      type: [CompanyType],
      description: 'The verdict is about the first.',
      extensions: { maxItems: MAX_CLAIM_COUNT },
    }),
    topic: t.field({ type: TopicEnum, nullable: true, resolve: ({ subject }) => subject?.topic }),
    subjectAr: t.string({ nullable: true, resolve: ({ subject }) => subject?.label.ar }),
    subjectEn: t.string({ nullable: true, resolve: ({ subject }) => subject?.label.en }),
    highlights: t.field({
      type: [HighlightType],
      description: 'The parts of the message that the verdict is about, in order.',
      extensions: { maxItems: MAX_HIGHLIGHT_COUNT },
      resolve: ({ highlights }) => highlights,
    }),
    differences: t.expose('differences', {
      type: [DifferenceType],
      extensions: { maxItems: MAX_DIFFERENCE_COUNT },
    }),
    event: t.field({
      type: EventType,
      nullable: true,
      description:
        'The event that the verdict rests on. For `nothing_found`, an older one on the same subject.',
      extensions: { cost: FIELD_COSTS.batchedLookup },
      resolve: ({ eventId }, _args, context) => (eventId ? loadPublishedEvent(context, eventId) : null),
    }),
    thread: t.field({
      type: [EventType],
      description: 'The events of the same matter, newest first.',
      extensions: { maxItems: MAX_THREAD_EVENT_COUNT, cost: getQueryCost(MAX_THREAD_EVENT_COUNT) },
      resolve: async ({ threadEventIds }, _args, context) =>
        compact(await Promise.all(threadEventIds.map((eventId) => loadPublishedEvent(context, eventId)))),
    }),
    checkedAt: t.field({
      type: 'DateTime',
      description: 'Filings after this time may be missing from the answer.',
      extensions: { cost: FIELD_COSTS.query },
      resolve: async (_check, _args, { runtime }) =>
        (await getFilingsBehindSince(runtime)) ?? (await getNewsCheck(runtime)).checkedAt ?? runtime.now(),
    }),
  }),
});

builder.queryField('checkMessage', (t) =>
  t.field({
    type: MessageCheckType,
    description: `Compares a chat message of up to ${MAX_MESSAGE_LENGTH} characters with what was published. The text is neither stored nor logged.`,
    args: { text: t.arg.string({ required: true }) },
    extensions: { cost: CHECK_COST },
    resolve: (_root, args, { runtime }) => {
      parseInput(checkArgumentsSchema, args);
      return checkMessage(runtime, args.text);
    },
  }),
);
