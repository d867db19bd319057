import type { CalendarEntryType } from '@egx/rules/calendar';
import type { ImportanceReasonCode, Stage, WeightCode } from '@egx/rules/events';
import type { IsoDate } from '@egx/rules/market-time';
import type { EventSubject } from '../model/event';
import type { Quote } from '../model/quote';
import type { DateCheck } from '../model/reading';
import type { Figure } from '../text/figures';
import type { AnnotatedSentence } from '../text/terms';
import type { TopicWording } from '../wording/phrases';
import type { AnnotatedText, Concept } from './lexicon';

/** What one text says of one topic. */
export interface Statement<Facts> {
  facts: Facts & DateCheck;
  /** The values that the facts were read from. */
  figures?: Figure[];
  /** The facts that the text's own arithmetic contradicts. */
  disputedFacts?: string[];
}

/** All that is particular to one material topic. */
export interface TopicDefinition<Facts> {
  /** The concepts that name an action of the topic. */
  subjects: readonly Concept[];
  /** Vaguer words by which a sentence refers to that action: "the offer", "the meeting". */
  nouns?: readonly Concept[];
  /** True when `text` is one of the exchange's forms for the topic. */
  isForm?(text: AnnotatedText): boolean;
  /** True when `sentences`, a part of `text`, announce an action. By default, naming a subject does. */
  isAnnounced?(sentences: readonly AnnotatedSentence[], text: AnnotatedText): boolean;
  /** Returns the stage of the action, given the one that the verbs of a filing state. */
  resolveStage(stated: Stage, text: AnnotatedText): Stage;
  readStatement(text: AnnotatedText, stage: Stage): Statement<Facts>;
  /** Returns the facts that are unlikely, and so give way when the other language states them differently. */
  listUnlikelyFacts?(facts: Facts, publicationDay: IsoDate): string[];
  /** An action with one of these is reported also when it is not the filing's main action. */
  keyFacts: readonly (keyof Facts)[];
  getWeightCode(facts: Facts, stage: Stage): WeightCode;
  findSizeCue?(facts: Facts, quote: Quote | null): ImportanceReasonCode | null;
  composeWording(facts: Facts, subject: EventSubject): TopicWording;
  getCalendarType?(facts: Facts): CalendarEntryType | undefined;
}
