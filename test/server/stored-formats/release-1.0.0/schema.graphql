type Ad {
  advertiserAr: String!
  advertiserEn: String!
  endDate: Date!
  id: ID!
  textAr: String!
  textEn: String!
  url: String!
}

type AdCampaign {
  ad: Ad!
  id: ID!
  isPaused: Boolean!
  openReports: [AdReport!]!
  startDate: Date!
}

enum AdInteraction {
  tap
  view
}

type AdReport {
  createdAt: DateTime!
  id: Int!
  note: String
  reason: ReportReason!
}

type Alert {
  calendarEntry: CalendarEntry
  event: Event
  id: ID!
  isRead: Boolean!
  kind: AlertKind!
  qualifiedAt: DateTime!
  result: AlertResult!
}

enum AlertKind {
  cut_off_reminder
  event
  held_event
  results_reversal
  test
}

enum AlertLevel {
  all
  high
  none
}

type AlertPage {
  alerts: [Alert!]!
  nextCursor: String
}

enum AlertResult {
  failed
  no_device
  pending
  sent
  skipped
  suppressed
}

type AssemblyFacts {
  date: Date
  time: String
  type: AssemblyType
}

enum AssemblyType {
  both
  extraordinary
  ordinary
}

type CalendarEntry {
  companies: [Company!]!
  date: Date!
  detailsAr: String
  detailsEn: String
  endDate: Date!
  eventId: ID
  history: [EditorAction!]
  id: ID!
  sequence: Int!
  status: CalendarEntryStatus!
  summaryAr: String
  summaryEn: String
  time: String
  titleAr: String!
  titleEn: String!
  type: CalendarEntryType!
}

input CalendarEntryInput {
  companyId: ID
  date: Date!
  detailsAr: String
  detailsEn: String
  endDate: Date
  status: CalendarEntryStatus!
  time: String
  titleAr: String
  titleEn: String
  type: CalendarEntryType!
}

enum CalendarEntryStatus {
  cancelled
  postponed
  scheduled
}

enum CalendarEntryType {
  agm
  bonus_cutoff
  dividend_cutoff
  ipo
  rate_decision
  rights_cutoff
}

input CalendarEntryVersionInput {
  id: ID!
  sequence: Int!
}

enum CapitalAction {
  bonus
  decrease
  increase
  rights
  split
}

type CapitalFacts implements EntitlementDates & OfferTerms {
  action: CapitalAction
  currency: String
  cutOffDate: Date
  exDate: Date
  paymentDate: Date
  pricePerShare: Float
  shareRatio: Float
  subscriptionEnd: Date
  subscriptionStart: Date
}

type Challenge {
  challengeId: ID!
  codeLength: Int!
}

enum ChartRange {
  day
  month
  quarter
  week
  year
}

type Company {
  aliases: [String!]!
  currency: String!
  id: ID!
  isEgx30: Boolean!
  isListed: Boolean!
  isin: String
  nameAr: String
  nameEn: String
  quote: Quote
  sectorAr: String
  sectorEn: String
  shortNameAr: String
  shortNameEn: String
  symbol: String!
  tradingState: TradingState
}

scalar Date

scalar DateTime

type DealFacts {
  currency: String
  pricePerShare: Float
  stakePercent: Float
}

enum DevicePlatform {
  android
  ios
}

type DividendFacts implements EntitlementDates {
  currency: String
  cutOffDate: Date
  exDate: Date
  instalments: [DividendInstalment!]!
  paymentDate: Date
  perShare: Float
}

type DividendInstalment implements EntitlementDates {
  cutOffDate: Date
  exDate: Date
  paymentDate: Date
  perShare: Float!
}

type EditorAction {
  changes: [FieldChange!]!
  createdAt: DateTime!
  editorEmail: String
  id: ID!
  type: EditorActionType!
}

enum EditorActionType {
  add_calendar_entry
  add_event
  approve
  confirm_figures
  edit_calendar_entry
  edit_text
  hide
  merge
  reset_companies
  reset_importance
  reset_text
  restore
  set_companies
  set_importance
  split
}

interface EntitlementDates {
  cutOffDate: Date
  exDate: Date
  paymentDate: Date
}

type Event {
  action: String
  calendarEntries: [CalendarEntry!]!
  companies: [Company!]!
  day: Date!
  facts: EventFacts
  hasWithdrawnTerms: Boolean!
  id: ID!
  importance: Int!
  importanceReasons: [ImportanceReason!]!
  kind: EventKind!
  publishedAt: DateTime
  rankedAt: DateTime!
  review: EventReview
  sourceCount: Int!
  sources: [Source!]!
  stage: Stage!
  standing: Standing!
  summaryAr: String
  summaryEn: String
  thread: [Event!]!
  titleAr: String
  titleEn: String
  topic: Topic!
  whyAr: String
  whyEn: String
}

union EventFacts = AssemblyFacts | CapitalFacts | DealFacts | DividendFacts | IpoFacts | RateFacts | ResultsFacts

enum EventKind {
  agm
  disclosure
  dividend
  earnings
  ipo
  news
  rate
}

type EventManifest {
  digest: String!
  entries: [EventManifestEntry!]!
}

type EventManifestEntry {
  eventId: ID!
  isPersonal: Boolean!
  revision: String!
}

type EventPage {
  events: [Event!]!
  nextCursor: String
}

type EventReview {
  editedFields: [TextField!]!
  flagReasons: [FlagReason!]!
  hasEditedCompanies: Boolean!
  hasEditedImportance: Boolean!
  history: [EditorAction!]!
  mergeCandidates: [Event!]!
  openReportCount: Int!
  openReports: [Report!]!
  sourceTexts: [SourceText!]!
  status: EventStatus!
  version: Int!
}

enum EventStatus {
  hidden
  pending
  published
}

input EventTextInput {
  summaryAr: String
  summaryEn: String
  titleAr: String
  titleEn: String
  whyAr: String
  whyEn: String
}

input EventVersionInput {
  id: ID!
  version: Int!
}

type FieldChange {
  field: String!
  newValue: String
  oldValue: String
}

enum FlagReason {
  advice
  advice_reports
  facts_changed
  implausible_figures
  impossible_date
}

type ImportanceReason {
  code: ImportanceReasonCode!
  points: Int!
}

enum ImportanceReasonCode {
  assembly
  breadth
  capital_change
  dated_capital_change
  deal
  debt_filing
  delisting
  dividend
  dividend_yield
  editor
  ipo
  material_topic
  press_report
  price_limit_pause
  profit_change
  profit_swing
  rate_change
  rate_decision
  results
  resumption
  routine_filing
  substantive_filing
  suspension
  tender_offer
}

type IpoFacts implements OfferTerms {
  currency: String
  pricePerShare: Float
  stakePercent: Float
  subscriptionEnd: Date
  subscriptionStart: Date
}

input IpoTermsInput {
  pricePerShare: Float
  stakePercent: Float
  subscriptionEnd: Date
  subscriptionStart: Date
}

enum Language {
  ar
  en
}

input ManualEventInput {
  companyIds: [ID!]!
  origin: SourceOrigin!
  summaryAr: String
  summaryEn: String
  titleAr: String!
  titleEn: String
  url: String!
}

type Mutation {
  addEvent(input: ManualEventInput!, ipoTerms: IpoTermsInput, replacedVersion: Int): Event!
  addRateDecision(input: RateDecisionInput!, replacedVersion: Int): Event!
  approveEvent(confirmsFigures: Boolean! = false, event: EventVersionInput!, lastReportId: ID): Event!
  changePassword(currentPassword: String!, newPassword: String!): Boolean!
  countAdInteraction(adId: ID!, interaction: AdInteraction!): Boolean!
  deleteAccount(password: String!): Boolean!
  editEventText(event: EventVersionInput!, text: EventTextInput): Event!
  exchangeCode(challengeId: ID!, code: String!, codeVerifier: String!): SessionTokens!
  markAlertsRead(upTo: ID!): User!
  markEventAlertsRead(eventId: ID!): User!
  mergeEvent(event: EventVersionInput!, target: EventVersionInput!): Event!
  refreshSession(refreshToken: String!): SessionTokens!
  registerDevice(platform: DevicePlatform!, pushToken: String!): Boolean!
  reportAd(adId: ID!, report: ReportInput!): Boolean!
  reportEvent(eventId: ID!, report: ReportInput!): Boolean!
  resolveAdReports(id: ID!, lastReportId: Int!): AdCampaign!
  saveCalendarEntry(entry: CalendarEntryVersionInput, input: CalendarEntryInput!): ID!
  sendTestAlert(delaySeconds: Int! = 0): AlertResult!
  setAdCampaignPaused(id: ID!, isPaused: Boolean!): AdCampaign!
  setEventCompanies(companyIds: [ID!], event: EventVersionInput!): Event!
  setEventHidden(event: EventVersionInput!, isHidden: Boolean!): Event!
  setEventImportance(event: EventVersionInput!, importance: Int): Event!
  signOut(refreshToken: String!): Boolean!
  signOutOtherSessions(password: String!): Boolean!
  splitSource(event: EventVersionInput!, sourceId: ID!): Event!
  startPasswordReset(codeChallenge: String!, email: String!, lang: Language!, password: String!): Challenge!
  startSignIn(codeChallenge: String!, email: String!, lang: Language!, password: String!): Challenge!
  startSignUp(codeChallenge: String!, email: String!, lang: Language!, password: String!): Challenge!
  syncWatchlist(clientId: ID!, edits: [WatchlistEditInput!]!): WatchlistSync!
  unregisterDevice: Boolean!
  updateSettings(settings: SettingsInput!): User!
}

interface OfferTerms {
  currency: String
  pricePerShare: Float
  subscriptionEnd: Date
  subscriptionStart: Date
}

type Period {
  end: Date
  monthCount: Int
  start: Date
}

type PriceChart {
  events: [Event!]!
  points: [PricePoint!]!
  range: ChartRange!
}

type PricePoint {
  asOf: DateTime!
  last: Float!
}

type Query {
  adCampaigns: [AdCampaign!]!
  ads: [Ad!]!
  calendarEntries(companyIds: [ID!], from: Date, to: Date, types: [CalendarEntryType!]): [CalendarEntry!]!
  companies: [Company!]!
  company(id: ID!): Company
  dataExport: String!
  event(id: ID!): Event
  eventManifest(companyIds: [ID!]!, knownDigest: String, minImportance: Int!): EventManifest
  events(ids: [ID!]!): [Event!]!
  feed(after: String, companyIds: [ID!], first: Int! = 20, kinds: [EventKind!], minImportance: Int! = 2, ownedCompanyIds: [ID!]): EventPage!
  filingsBehindSince: DateTime
  marketState: TradingState!
  reviewCalendarEntry(id: ID!): CalendarEntry
  reviewEvent(id: ID!): Event
  reviewEventCount(list: ReviewList!): Int!
  reviewEvents(after: String, list: ReviewList!): EventPage!
  searchEvents(after: String, first: Int! = 20, text: String!): EventPage!
  sourceStatuses: [SourceStatus!]!
  stock(id: ID!): Stock
  viewer: User
  watchedStocks(markers: [ReadMarkerInput!]!): [WatchedStock!]!
}

type Quote {
  asOf: DateTime!
  changePct: Float!
  currency: String!
  last: Float!
}

enum RateDecision {
  cut
  raised
  unchanged
}

input RateDecisionInput {
  changeBasisPoints: Int
  decision: RateDecision!
  depositRatePercent: Float!
  lendingRatePercent: Float!
  url: String!
}

type RateFacts {
  changeBasisPoints: Float
  decision: RateDecision
  depositRatePercent: Float
  lendingRatePercent: Float
}

input ReadMarkerInput {
  companyId: ID!
  lastReadAt: DateTime!
}

enum RefusalReason {
  limit
  unknown_company
}

type RefusedEdit {
  companyId: ID!
  reason: RefusalReason!
  sequence: Int!
}

type RejectedRecord {
  excerpt: String!
  id: ID!
  reason: String!
  receivedAt: DateTime!
}

type Report {
  createdAt: DateTime!
  id: ID!
  note: String
  reason: ReportReason!
}

input ReportInput {
  note: String
  reason: ReportReason!
}

enum ReportReason {
  advice
  duplicate
  other
  wrong
}

enum ResultsBasis {
  consolidated
  standalone
}

type ResultsFacts {
  basis: ResultsBasis
  currency: String
  netProfit: Float
  period: Period
  priorNetProfit: Float
  priorPeriod: Period
  standalone: ResultsFacts
}

enum ReviewList {
  flagged
  hidden
  published
  reported
}

enum Role {
  editor
  user
}

type SessionTokens {
  accessToken: String!
  expiresInSeconds: Int!
  refreshToken: String!
  user: User!
}

input SettingsInput {
  alertThreshold: Int
  cutOffReminders: Boolean
  lang: Language
  quietEnd: String
  quietStart: String
  rateAlerts: Boolean
  timeZone: String
}

type Source {
  id: ID!
  isOfficial: Boolean!
  lang: Language!
  publishedAt: DateTime!
  publisherNameAr: String!
  publisherNameEn: String!
  reportKey: String!
  title: String!
  url: String
}

enum SourceHealth {
  failing
  healthy
  silent
}

enum SourceOrigin {
  cbe
  egx
  fra
  press
}

type SourceStatus {
  behindSince: DateTime
  failureCount: Int!
  health: SourceHealth!
  id: ID!
  lastError: String
  lastRecordAt: DateTime
  lastSuccessAt: DateTime
  nextPollAt: DateTime!
  rejectedRecords: [RejectedRecord!]!
}

type SourceText {
  body: String!
  hasWithheldFigures: Boolean!
  source: Source!
}

enum Stage {
  approved
  cancelled
  completed
  correction
  declared
  denial
  intended
  postponed
  proposed
  unstated
}

enum Standing {
  denied
  official
  reported
}

type Stock {
  chart(range: ChartRange! = month): PriceChart!
  events(after: String, kinds: [EventKind!]): EventPage!
  fetchedAt: DateTime!
  id: ID!
  unreadEvents(lastReadAt: DateTime): [Event!]!
}

type Subscription {
  eventPublished: Event!
}

enum TextField {
  summaryAr
  summaryEn
  titleAr
  titleEn
  whyAr
  whyEn
}

enum Topic {
  assembly
  capital
  company
  deal
  debt
  dividend
  halt
  ipo
  market
  off_topic
  rate
  results
  routine
  tip
}

enum TradingState {
  closed
  delisted
  not_traded
  open
  outdated
  suspended
}

type User {
  alertThreshold: Int!
  cutOffReminders: Boolean!
  email: String!
  id: ID!
  inbox(after: String, first: Int! = 20): AlertPage!
  lang: Language!
  quietEnd: String
  quietStart: String
  rateAlerts: Boolean!
  role: Role!
  timeZone: String!
  unreadAlertCount: Int!
  watchlist: [WatchItem!]!
}

type WatchItem {
  alertLevel: AlertLevel!
  companyId: ID!
  isOwned: Boolean!
  lastReadAt: DateTime!
}

type WatchedStock {
  company: Company!
  id: ID!
  lastReadAt: DateTime!
  sparkline: [Float!]!
  unreadCount: Int!
  unreadEventIds: [ID!]!
}

input WatchlistEditInput {
  afterCompanyId: ID
  alertLevel: AlertLevel
  companyId: ID!
  isOwned: Boolean
  lastReadAt: DateTime
  sequence: Int!
  type: WatchlistEditType!
}

enum WatchlistEditType {
  add
  mark_read
  move
  remove
  set_alert_level
  set_owned
}

type WatchlistSync {
  items: [WatchItem!]!
  lastSequence: Int!
  refusedEdits: [RefusedEdit!]!
}
