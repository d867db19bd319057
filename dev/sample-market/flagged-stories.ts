import type { ItemRecord } from '@egx/server/model/market-feed';
import type { DateTime } from 'luxon';
import { createDividendFiling } from './filings';
import { MASHRABIYA, NAWL } from './issuers';
import { createRelease, formatIssuer } from './records';

/** Returns items that get flagged for review: a dividend without its decimal point, and a title with a target price. */
export function createFlaggedStories(time: DateTime): ItemRecord[] {
  const name = formatIssuer(MASHRABIYA);
  return [
    ...createDividendFiling(time, NAWL, { instalments: [875], sessionsToCutOff: 9 }),
    ...createRelease(time.plus({ minutes: 35 }), MASHRABIYA, {
      title: {
        ar: `بيان من ${name.ar} بشأن السعر المستهدف للسهم في تقرير بحثي`,
        en: `Release from ${name.en} Concerning the Target Price in a Research Note`,
      },
      body: {
        ar: 'أفادت الشركة بأن التقرير يعبّر عن رأي الجهة التي أعدته وحدها.',
        en: 'The company said that the note expresses the view of its author alone.',
      },
    }),
  ];
}
