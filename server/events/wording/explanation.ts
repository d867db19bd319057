import { MAX_EXPLANATION_LENGTH } from '@egx/rules/limits';
import { compact } from 'es-toolkit';
import type { Explainer } from '../../model/event';
import { composeTopicWording } from '../../topics/wording';
import { UNCONFIRMED_NOTE } from '../../wording/attribution';
import { createLocalized } from '../../wording/phrases';
import { getStageNote } from '../../wording/stage';

/** The default explainer. Caveats come first, so that the length limit never drops one. */
export const composeExplanation: Explainer = (subject) => {
  const { stage } = subject.reading;
  const { why, meaning } = composeTopicWording(subject);
  const topicSentences = why.some(Boolean) ? why : [meaning];
  const sentences = compact([
    subject.standing !== 'official' && UNCONFIRMED_NOTE,
    getStageNote(stage),
    // A topic's sentences describe the action as taking place.
    ...(stage === 'cancelled' ? [] : topicSentences),
  ]);
  return createLocalized((language) => joinWithinLimit(sentences.map((sentence) => sentence[language])));
};

function joinWithinLimit(sentences: string[]): string {
  const text = sentences.join(' ');
  return text.length <= MAX_EXPLANATION_LENGTH ? text : joinWithinLimit(sentences.slice(0, -1));
}
