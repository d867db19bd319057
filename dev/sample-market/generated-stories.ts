import type { ItemRecord } from '@egx/server/model/market-feed';
import { round } from 'es-toolkit';
import type { DateTime } from 'luxon';
import {
  createAssemblyFiling,
  createDividendFiling,
  createOwnershipFiling,
  createResultsFiling,
  type Results,
} from './filings';
import type { Issuer } from './issuers';
import { computePrice } from './quotes';
import { getSeededNumber } from './random';
import { createArticle, OUTLETS } from './records';

type StoryFactory = (time: DateTime) => ItemRecord[];

/** Real companies get these stories, so none of them may be damaging. */
const TEMPLATES: ((time: DateTime, issuer: Issuer, seasonTime: DateTime) => ItemRecord[])[] = [
  createProfitGrowthStory,
  createExpansionStory,
  createDividendStory,
  (time, issuer) => createAssemblyFiling(time, issuer, 'ordinary'),
  createOwnershipFiling,
];

/** Pairs each issuer with each template once. Consecutive stories differ in company and in template. */
export function listStoryFactories(issuers: Issuer[], seasonTime: DateTime): StoryFactory[] {
  return TEMPLATES.flatMap((_template, offset) =>
    issuers.flatMap((issuer, issuerIndex) => {
      const createStory = TEMPLATES[(issuerIndex + offset) % TEMPLATES.length];
      return createStory ? (time: DateTime) => createStory(time, issuer, seasonTime) : [];
    }),
  );
}

export function getGeneratedResults({ symbol }: Issuer): Results {
  const priorNetProfit = getSeededNumber(`${symbol}:profit`, 150e6, 1800e6);
  const netProfit = priorNetProfit * getSeededNumber(`${symbol}:growth`, 1.04, 1.4);
  return { basis: 'consolidated', netProfit, priorNetProfit };
}

function createProfitGrowthStory(time: DateTime, issuer: Issuer, seasonTime: DateTime): ItemRecord[] {
  return createResultsFiling(time, issuer, getGeneratedResults(issuer), seasonTime);
}

function createDividendStory(time: DateTime, issuer: Issuer): ItemRecord[] {
  const dividendYield = getSeededNumber(`${issuer.symbol}:yield`, 0.02, 0.07);
  return createDividendFiling(time, issuer, {
    instalments: [round(computePrice(issuer.symbol, time.startOf('month')) * dividendYield, 2)],
    sessionsToCutOff: Math.floor(getSeededNumber(`${issuer.symbol}:cut-off`, 7, 25)),
  });
}

function createExpansionStory(time: DateTime, { symbol, shortNameAr, shortNameEn }: Issuer): ItemRecord[] {
  const millions = 10 * Math.floor(getSeededNumber(`${symbol}:investment`, 12, 95));
  return [
    createArticle(
      time,
      OUTLETS.daftar,
      `شركة «${shortNameAr}» تستثمر ${millions} مليون جنيه في توسعات جديدة`,
    ),
    createArticle(
      time,
      OUTLETS.jaras,
      `${millions} مليون جنيه استثمارات شركة «${shortNameAr}» في توسعاتها الجديدة`,
    ),
    createArticle(time, OUTLETS.ledger, `${shortNameEn} invests EGP ${millions} million in a new expansion`),
  ];
}
