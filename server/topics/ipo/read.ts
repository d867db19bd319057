import type { IpoFacts } from '../../model/facts';
import type { DateCheck } from '../../model/reading';
import type { ItemText } from '../../text/item-text';
import { findStakes, readOfferTerms } from '../terms';

export function readIpoFacts(text: ItemText): IpoFacts & DateCheck {
  return { stakePercent: findStakes(text.sentences).stakePercent, ...readOfferTerms(text) };
}
