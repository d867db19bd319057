import { isMaterialTopic, type FilingKind, type Topic } from '@egx/rules/events';
import { sortBy, uniq } from 'es-toolkit';
import type { Company, CompanyDirectory } from '../../model/company';
import type { Action, DateCheck, Reading } from '../../model/reading';
import type { SourceItem } from '../../model/source-item';
import { annotateText, assertsAny, type AnnotatedText } from '../../topics/lexicon';
import { findKind } from '../../topics/notices/kinds';
import { findCompanyTopic, findMarketTopic, readNotice } from '../../topics/notices/read';
import { readFacts } from '../../topics/read-facts';
import { readResultsForm } from '../../topics/results/form';
import { resolveFilingParties } from '../deal-parties';
import { findIssuers, findNamedIssuers, isDebtFiling } from '../issuer';
import { classifyPressItem } from '../press/classify-press-item';
import { hasKeyFact, isDenial, isNewsPause, readActions, readMarketActions } from './actions';
import { hasShareCode, parseFiling, type Filing } from './filing';
import { listIssuerNames, omitOtherCompanyActions } from './other-companies';
import { reconcileAction } from './reconcile';

/** One language of a filing. */
interface Version {
  item: SourceItem;
  filing: Filing;
  text: AnnotatedText;
}

const MAX_NOTICE_SENTENCE_COUNT = 6;

/**
 * Reads the one or two languages of an official report: an exchange filing, or a statement of the regulator or the
 * central bank. Returns a reading for each of `items`.
 */
export function readFiling(items: readonly SourceItem[], directory: CompanyDirectory): Reading[] {
  const codedIssuers = uniq(items.flatMap((item) => findIssuers(parseFiling(item), directory)));
  if (codedIssuers.length === 0 && items.some((item) => isDebtFiling(parseFiling(item))))
    return items.map(readDebtFiling);

  // The exchange writes in Arabic and translates into English.
  const versions = sortBy(items, ['lang']).map((item) => {
    const filing = parseFiling(item);
    return { item, filing, text: annotateText(filing.text) };
  });
  if (
    versions.some(
      ({ text }) => assertsAny(text.title, 'bond') && assertsAny(text.title, 'dividend', 'couponNumber'),
    )
  )
    return items.map(readDebtFiling);

  const hasCode = versions.some(({ filing }) => hasShareCode(filing));
  const issuers = hasCode ? selectIssuers(versions, directory) : findNamedIssuers(versions, directory);
  const texts = versions.map(({ text }) => text);
  const hasIssuer =
    hasCode || issuers.length > 0 || texts.some(({ body }) => assertsAny(body, 'listingCommittee'));
  const kind = findKind(
    texts,
    items.flatMap(({ attachments }) => attachments.map(({ name }) => name)),
    hasIssuer,
  );
  const actionsByVersion = reconcileVersions(versions, kind, hasIssuer ? issuers : undefined);

  const companyIds = issuers.map(({ id }) => id);
  // The parties are read from the original, so that both languages have the same companies.
  const [partyText = ''] = versions.map(({ item, filing }) => `${item.title}\n${filing.content}`);
  const resolveParties = (action: Action): Reading =>
    resolveFilingParties({ ...action, companyIds }, partyText, directory);
  const readings = actionsByVersion.map(
    ([main = { topic: 'routine', stage: 'unstated', facts: {} }, ...others]): Reading => {
      const otherActions = others.map((action) => describeForIssuer(resolveParties(action), companyIds));
      return {
        ...resolveParties(main),
        ...(otherActions.length > 0 && { otherActions }),
        ...(kind && { kind }),
      };
    },
  );
  return items.flatMap((item) => readings[versions.findIndex((version) => version.item === item)] ?? []);
}

/** An action beside the main one cannot reorder the companies, so an offer for another company names no target. */
function describeForIssuer({ companyIds, ...action }: Reading, issuerIds: string[]): Action {
  const isForOther = action.topic === 'deal' && companyIds[0] !== issuerIds[0];
  return isForOther ? { ...action, facts: { ...action.facts, hasUnknownTarget: true } } : action;
}

/** A translation sometimes keeps the codes of the filing that it was copied from. */
function selectIssuers(versions: Version[], directory: CompanyDirectory): Company[] {
  const [original = [], translation = []] = versions.map(({ filing }) => findIssuers(filing, directory));
  return original.every((line) => translation.includes(line)) && translation.length > 0
    ? translation
    : original;
}

function readDebtFiling(item: SourceItem): Reading {
  const { content, text } = parseFiling(item);
  // A fund files its results on the same form as a company.
  const [statement] = /net |صاف/i.test(content)
    ? readResultsForm(annotateText(text).body, text.publicationDay)
    : [];
  return { topic: 'debt', facts: statement?.facts ?? {}, stage: 'unstated', companyIds: [] };
}

/** Returns the same actions for each version. `issuers` is undefined for a report that is about no company. */
function reconcileVersions(
  versions: Version[],
  kind: FilingKind | undefined,
  issuers: Company[] | undefined,
): (Action & DateCheck)[][] {
  // A company that "denies any undisclosed event" denies no report, and a long speech may deny anything in passing.
  const isDenied =
    kind !== 'price_move_statement' &&
    versions.some(({ text }) => isDenial(issuers ? text.sentences : text.title));
  const ownVersions = versions.map((version) => ({
    ...version,
    text: omitOtherCompanyActions(version.text, listIssuerNames(issuers ?? [], [version.filing])),
  }));
  const hasOtherCompanyAction = ownVersions[0]?.text !== versions[0]?.text;
  const [original = [], translation = []] = ownVersions.map((version) =>
    readMaterialActions(version, issuers).filter(
      ({ topic }) => !isDenied || topic === 'halt' || topic === 'results',
    ),
  );
  // A loose translation can name an action that the original does not, so there it needs a figure as evidence.
  // A figure is no evidence where it may be another company's.
  const drafts = [
    original,
    translation.filter(
      (action) =>
        (hasKeyFact(action) && !hasOtherCompanyAction) ||
        original.some(({ topic }) => topic === action.topic),
    ),
  ];
  // A pause only gives the market time to read the filing, which remains the news.
  const isTitledHalt = versions.some(({ text }) => assertsAny(text.title, 'suspension'));
  if (drafts.flat().every((action) => isNewsPause(action) && !isTitledHalt)) {
    const topic = (issuers ? findCompanyTopic : findMarketTopic)(
      versions.map(({ text }) => text),
      kind,
    );
    const stage = isDenied ? 'denial' : 'unstated';
    const noticeTopic = isDenied && issuers ? 'company' : topic;
    versions.forEach(({ text }, index) =>
      drafts[index]?.unshift(readNotice(text, kind, { topic: noticeTopic, stage })),
    );
  }
  const findDraft = (index: number, topic: Topic): Action | undefined =>
    drafts[index]?.find((action) => action.topic === topic);
  const actions = uniq(drafts.flat().map(({ topic }) => topic)).map((topic) =>
    reconcileAction(findDraft(0, topic), findDraft(1, topic), versions[0]?.text.publicationDay ?? ''),
  );
  return versions.map((_, index) => actions.flatMap((action) => action[index] ?? []));
}

function readMaterialActions({ item, filing, text }: Version, issuers: Company[] | undefined): Action[] {
  // A speech or a press release states its news in its title, and much else in passing.
  const isFreeProse = !filing.isExchangeForm && !item.symbol && !assertsAny(text.body, 'listingCommittee');
  const isSpeech = isFreeProse && text.body.length > MAX_NOTICE_SENTENCE_COUNT;
  const news = isSpeech ? { ...text, body: [], sentences: text.title } : text;
  const actions = issuers ? readActions(news) : readMarketActions(text);
  if (actions.length > 0 || filing.isExchangeForm) return actions;

  // An official item may be worded as a headline ("Profit up 25%"), which the press vocabulary covers.
  const { topic, stage } = classifyPressItem({ ...item, body: '' }, issuers ?? []);
  if (issuers && item.kind === 'earnings') return [readFacts(text, { topic: 'results', stage: 'unstated' })];
  const action =
    isMaterialTopic(topic) && (issuers ?? topic === 'rate') ? readFacts(text, { topic, stage }) : undefined;
  return action && Object.keys(action.facts).length > 0 && (hasKeyFact(action) || item.symbol)
    ? [action]
    : [];
}
