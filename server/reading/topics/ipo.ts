import type { IpoFacts } from '../facts';
import type { ItemText } from '../item-text';
import type { DateCheck } from '../reading';
import { findStakes, readOfferTerms } from './terms';

export function readIpoFacts(text: ItemText): IpoFacts & DateCheck {
  return { stakePercent: findStakes(text.sentences).stakePercent, ...readOfferTerms(text) };
}
