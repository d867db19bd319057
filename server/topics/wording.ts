import type { EventSubject } from '../model/event';
import type { NoticeFacts } from '../model/facts';
import type { TopicWording } from '../wording/phrases';
import { composeNoticeWording } from './notices/wording';
import { findTopicDefinition } from './table';

/** Words the main action of `subject`. */
export function composeTopicWording(subject: EventSubject): TopicWording {
  const { topic, facts, stage, kind } = subject.reading;
  const definition = findTopicDefinition(topic);
  if (stage !== 'denial')
    return definition?.composeWording(facts, subject) ?? composeNoticeWording(facts as NoticeFacts, subject);
  // The facts of a denied action are the ones that it denies.
  const isResponse = !definition && (kind === 'press_response' || kind === 'price_move_statement');
  return { title: isResponse && composeNoticeWording(facts as NoticeFacts, subject).title, why: [] };
}
