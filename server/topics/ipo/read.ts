import type { IpoFacts } from '../../model/facts';
import { findFigure, getNumber } from '../../text/figures';
import { readSharePrice } from '../deal/read';
import type { Statement } from '../definition';
import { listAsserted, type AnnotatedText } from '../lexicon';
import { buildSchedule, findScheduledDates, readFormerDates, SUBSCRIPTION_ROLES } from '../schedule';

export function readIpo(text: AnnotatedText): Statement<IpoFacts> {
  const [subject] = listAsserted(text.sentences, ['publicOffering', 'floated', 'listing', 'tradingStart']);
  // The percentages of a listing decision are the rules' minimum float and lock-up, not the terms of an offering.
  if (subject === 'listing') return { facts: { step: 'listing' } };
  if (subject === 'tradingStart') return { facts: { step: 'trading_start' } };

  const { figures, ...price } = readSharePrice(text.sentences);
  const dates = findScheduledDates(text);
  return {
    facts: {
      stakePercent: getNumber(findFigure(figures, 'countedStake') ?? findFigure(figures, 'stakePercent')),
      ...price,
      ...buildSchedule(dates, SUBSCRIPTION_ROLES, text.publicationDay),
      ...readFormerDates(dates, SUBSCRIPTION_ROLES),
    },
    figures: [...figures, ...dates],
  };
}
