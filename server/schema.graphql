"""Who runs this server, and whose news it carries."""
type About {
  address: String
  email: String!
  officialSources: [Publisher!]!
  phone: String
  pressSources: [Publisher!]!
  publisher: Publisher!
}

"""What readers see of a campaign. It has the campaign's id."""
type Ad {
  advertiserAr: String!
  advertiserEn: String!

  """The last day on which it may be shown."""
  endDate: Date!
  id: ID!
  textAr: String!
  textEn: String!
  url: String!
}

"""What editors see of a campaign."""
type AdCampaign {
  ad: Ad!
  id: ID!
  isPaused: Boolean!

  """The 50 oldest, oldest first."""
  openReports: [AdReport!]!
  startDate: Date!
  tapCount: Int!
  viewCount: Int!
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

"""An alert that the user qualified for, whether or not it was sent."""
type Alert {
  """The entry of a reminder."""
  calendarEntry: CalendarEntry

  """
  After a merge, the surviving event. Null for the reminder of a manual calendar entry.
  """
  event: Event
  id: ID!
  isRead: Boolean!
  kind: AlertKind!
  qualifiedAt: DateTime!
  result: AlertResult!
}

enum AlertKind {
  briefing
  cut_off_reminder
  event
  held_event
  large_move
  results_reversal
  test
  update
}

enum AlertLevel {
  all
  high
  none
}

type AlertPage {
  alerts: [Alert!]!

  """Null on the last page."""
  nextCursor: String
}

"""
`suppressed`: quiet hours. `skipped`: alerts were off or paused on the server, or the event was not published at the time.
"""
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

  """Cairo time as HH:mm."""
  time: String
  type: AssemblyType
}

enum AssemblyType {
  both
  extraordinary
  ordinary
}

"""A file on the publisher's site."""
type Attachment {
  nameAr: String!
  nameEn: String!

  """As the publisher states it."""
  sizeBytes: Float
  url: String!
}

type Briefing {
  """
  The last successful poll of the exchange. Null while filings may be missing: no stock is then known to be quiet.
  """
  checkedAt: DateTime

  """Cut-offs and other last days within 7 days, soonest first."""
  deadlines: [CalendarEntry!]!

  """The server's time, to use as `lastReadAt` of the next briefing."""
  fetchedAt: DateTime!

  """A press source cannot be polled."""
  isPressBehind: Boolean!

  """One for each marker of a known company."""
  stocks: [BriefingStock!]!
}

"""What happened to a company after its marker's `lastReadAt`."""
type BriefingStock {
  company: Company!

  """As `WatchedStock.unreadCount`."""
  eventCount: Int!

  """The 5 most important of them, in that order."""
  events: [Event!]!

  """The largest one, within the last 10 days."""
  largeMove: LargeMove
}

type CalendarEntry {
  companies: [Company!]!
  date: Date!
  detailsAr: String
  detailsEn: String

  """The last day, inclusive."""
  endDate: Date!

  """The latest event about the entry."""
  eventId: ID

  """Newest first. Null unless the viewer is an editor."""
  history: [EditorAction!]

  """Stays the same when the entry moves."""
  id: ID!

  """False for an entry that follows an event's facts."""
  isManual: Boolean!

  """Rises with each change of the entry."""
  sequence: Int!
  status: CalendarEntryStatus!
  summaryAr: String
  summaryEn: String
  terms: CalendarEntryTerms

  """Cairo time as HH:mm. Null for all day."""
  time: String
  titleAr: String!
  titleEn: String!
  type: CalendarEntryType!
}

"""Without a title, one is composed from the type and the company."""
input CalendarEntryInput {
  companyId: ID
  date: Date!
  detailsAr: String
  detailsEn: String
  endDate: Date
  status: CalendarEntryStatus!

  """Cairo time as HH:mm."""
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

"""What a client needs to compute an owner's amount."""
type CalendarEntryTerms {
  currency: String
  cutOffDate: Date
  perShare: Float
  pricePerShare: Float
  shareRatio: Float
}

enum CalendarEntryType {
  agm
  board_meeting
  bonus_cutoff
  dividend_cutoff
  dividend_payment
  ipo
  offer_end
  rate_decision
  rights_cutoff
  subscription_end
}

input CalendarEntryVersionInput {
  id: ID!
  sequence: Int!
}

type CalendarSuccessor {
  """Null when the entry was withdrawn and no other replaces it."""
  entry: CalendarEntry
  formerId: ID!
}

enum CapitalAction {
  bonus
  decrease
  increase
  reverse_split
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

"""A mailed code that `exchangeCode` redeems."""
type Challenge {
  challengeId: ID!
  codeLength: Int!
}

enum ChartRange {
  day
  five_years
  month
  quarter
  week
  year
}

type Company {
  """Other names and former symbols, for search."""
  aliases: [String!]!
  currency: String!

  """Stable across a change of symbol."""
  id: ID!
  isEgx30: Boolean!
  isEgx70: Boolean!
  isInShariaIndex: Boolean!
  isListed: Boolean!
  isin: String
  nameAr: String
  nameEn: String
  quote: Quote
  sectorAr: String
  sectorEn: String
  shortNameAr: String
  shortNameEn: String

  """Null unless the right traded in the market's latest session."""
  subscriptionRight: SubscriptionRight
  symbol: String!
  tradingState: TradingState
}

"""
Derived from the company's published official events. Every list is oldest first.
"""
type CompanyHistory {
  """The declared dividends."""
  dividends: [Dividend!]!

  """The company id."""
  id: ID!

  """Consolidated, if there is one."""
  latestStatement: Statement
  nextResults: NextResults

  """A recent proposal or approval that no declaration has followed yet."""
  proposedDividend: Dividend

  """On every basis. A quarter that cannot be derived is absent."""
  quarters(since: Date): [Quarter!]!

  """
  The instalments that were paid in the last 365 days, or are still declared or proposed.
  """
  recentPayments: [DividendPayment!]!

  """For the period of `latestStatement`."""
  sectorResults: SectorResults
  shareChanges: [ShareChange!]!
  statements(since: Date): [Statement!]!
  trailingProfit: TrailingProfit

  """The statements of twelve months."""
  years: [Statement!]!
}

"""What it leaves out stays as it is."""
input CorrectionInput {
  """The subject of the news first."""
  companyIds: [ID!]
  facts: [FactInput!]

  """Selects an action other than the main one, by its topic."""
  otherAction: Topic
  stage: Stage
  topic: Topic
}

"""
The part of a scanned page that holds a passage, with the passage marked.
"""
type Crop {
  height: Int!

  """A WebP image as a `data:` URI, so that it is saved with its event."""
  uri: String!
  width: Int!
}

"""A Cairo calendar day as YYYY-MM-DD."""
scalar Date

"""An ISO 8601 timestamp."""
scalar DateTime

type DealFacts {
  currency: String
  offerEnd: Date
  offerStart: Date
  pricePerShare: Float
  stakePercent: Float
}

enum DevicePlatform {
  android
  ios
}

"""A cash dividend in its present terms."""
type Dividend {
  """Per share of today, after later bonus issues and splits."""
  adjustedPerShare: Float!
  currency: String!
  cutOffDate: Date

  """The cut-off, or else the payment or the filing."""
  date: Date!
  eventId: ID!
  exDate: Date

  """A later filing corrected these terms, and its own could not be read."""
  hasWithdrawnTerms: Boolean!

  """At least one."""
  instalments: [Instalment!]!

  """As filed, for all instalments together."""
  perShare: Float!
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

"""One instalment of a dividend."""
type DividendPayment {
  """Per share of today, after later bonus issues and splits."""
  adjustedPerShare: Float!
  currency: String!
  cutOffDate: Date
  eventId: ID!
  isProposed: Boolean!
  paymentDate: Date
  perShare: Float!
}

type EditorAction {
  changes: [FieldChange!]!
  createdAt: DateTime!

  """Null for a deleted account."""
  editorEmail: String
  id: ID!
  type: EditorActionType!
}

enum EditorActionType {
  add_calendar_entry
  add_event
  approve
  confirm_figures
  correct_facts
  delete_calendar_entry
  edit_calendar_entry
  edit_text
  hide
  merge
  reset_companies
  reset_facts
  reset_importance
  reset_text
  restore
  set_companies
  set_importance
  split
  undo
}

interface EntitlementDates {
  cutOffDate: Date
  exDate: Date
  paymentDate: Date
}

"""
One market event, however many items report it. A text that exists in one language is null in the other.
"""
type Event {
  """
  Narrows a capital, deal or halt topic, such as `bonus`, `tender_offer` or `suspension`.
  """
  action: String
  attachments: [Attachment!]!

  """The entries that this event announced or amended, as they stand now."""
  calendarEntries: [CalendarEntry!]!
  companies: [Company!]!

  """The feed section: the Cairo day of `rankedAt`."""
  day: Date!

  """
  A computed fact, a press figure and a figure from a document have no entry.
  """
  factSources: [FactSource!]!
  facts: EventFacts

  """
  A later filing withdrew `facts`, and gave no terms in their place that could be read.
  """
  hasWithdrawnTerms: Boolean!
  id: ID!
  importance: Int!
  importanceReasons: [ImportanceReason!]!

  """
  Minutes, a periodic form, a daily treasury trade or a debt filing, of importance 1.
  """
  isPaperwork: Boolean!
  kind: EventKind!

  """The later event that revised, cancelled, denied or ended this one."""
  latestEventId: ID
  otherActions: [EventAction!]!

  """
  Best first. In the other language if the attachments have none in `lang`. Empty while figures are withheld.
  """
  passages(lang: Language! = ar): [Passage!]!

  """
  When readers could first see the event. Later than `rankedAt` if its source was late.
  """
  publishedAt: DateTime

  """
  For official results: the net profit of the quarters up to its period, on its basis, oldest first. A gap is null.
  """
  quarterlyProfits: [Float]!

  """The time of the item that last raised the importance."""
  rankedAt: DateTime!

  """The title as it was before a later event changed the matter."""
  reportedTitleAr: String

  """The title as it was before a later event changed the matter."""
  reportedTitleEn: String

  """Null unless the viewer is an editor."""
  review: EventReview

  """Reports, not counting translations."""
  sourceCount: Int!

  """The 50 oldest, oldest first."""
  sources: [Source!]!
  stage: Stage!
  standing: Standing!

  """
  Whether what the event announced still holds. Its texts, `stage` and `facts` are the present ones.
  """
  state: EventState!

  """
  What changed and when, or what a denial denies. One sentence on a line.
  """
  stateNoteAr: String

  """
  What changed and when, or what a denial denies. One sentence on a line.
  """
  stateNoteEn: String

  """
  The past and coming steps of the matter, in order. Empty for a matter of one step.
  """
  steps: [MatterStep!]!
  summaryAr: String
  summaryEn: String

  """
  The published stages, denials and corrections of this matter: the 50 newest, oldest first and this event included. Empty when there is no other.
  """
  thread: [Event!]!
  titleAr: String
  titleEn: String
  topic: Topic!
  whyAr: String
  whyEn: String
}

"""
An action that a filing announces beside its main one. Its fields mean what those of `Event` do.
"""
type EventAction {
  action: String
  facts: EventFacts
  stage: Stage!
  titleAr: String
  titleEn: String
  topic: Topic!
}

"""Amounts are in whole currency units, and a loss is negative."""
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

  """Listed only because of `companyIds`."""
  isPersonal: Boolean!

  """Changes with the event, its thread or its dates."""
  revision: String!
}

type EventPage {
  events: [Event!]!

  """Null on the last page."""
  nextCursor: String
}

type EventReview {
  """
  What the event's own sources announce, as corrected. The main action is first.
  """
  actions: [ReviewedAction!]!
  editedFields: [TextField!]!
  flagReasons: [FlagReason!]!
  hasCorrectedFacts: Boolean!
  hasEditedCompanies: Boolean!
  hasEditedImportance: Boolean!

  """Newest first."""
  history: [EditorAction!]!

  """The events of the surrounding days, the likeliest duplicates first."""
  mergeCandidates: [Event!]!
  openReportCount: Int!

  """The 50 newest, newest first."""
  openReports: [Report!]!
  sourceTexts: [SourceText!]!
  status: EventStatus!

  """The action that `undoEventAction` would revert."""
  undoableAction: EditorActionType

  """The attachments whose download or reading failed."""
  unreadAttachments: [UnreadAttachment!]!

  """Every edit must name the version that the editor saw."""
  version: Int!
}

enum EventState {
  cancelled
  current
  denied
  ended
  revised
}

enum EventStatus {
  hidden
  pending
  published
}

"""The whole text of an event. An empty or absent field has no text."""
input EventTextInput {
  summaryAr: String
  summaryEn: String
  titleAr: String
  titleEn: String
  whyAr: String
  whyEn: String
}

"""
An event as the editor saw it. An outdated version fails with `VERSION_CONFLICT`.
"""
input EventVersionInput {
  id: ID!
  version: Int!
}

input FactInput {
  """A field of the topic in `rules/fact-fields.ts`."""
  name: String!

  """As typed. Null or empty for a fact that is not stated."""
  value: String
}

"""
The line of a filing that states a fact: `before`, then `figure`, then `after`.
"""
type FactSource {
  after: String!
  before: String!
  figure: String!
  lang: Language!

  """The field of the facts, such as `perShare`."""
  name: String!

  """The value of that field, as text."""
  value: String!
}

type FieldChange {
  field: String!
  newValue: String
  oldValue: String
}

enum FlagReason {
  advice
  advice_reports
  disputed_correction
  facts_changed
  implausible_figures
  impossible_date
  unconfirmed_figure
}

type Holiday {
  day: Date!

  """Cairo time as HH:mm. Null when the exchange is closed all day."""
  earlyCloseTime: String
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
  follow_up
  ipo
  material_topic
  press_report
  price_limit_pause
  profit_change
  profit_swing
  rate_change
  rate_decision
  repeat
  results
  resumption
  routine_filing
  substantive_filing
  superseded
  suspension
  tender_offer
}

enum IndexCode {
  EGX30
  EGX70
}

type IndexSparkline {
  isSession: Boolean!
  values: [Float!]!
}

type Instalment {
  paymentDate: Date
  perShare: Float!
}

type IpoFacts implements OfferTerms {
  currency: String
  pricePerShare: Float
  stakePercent: Float
  subscriptionEnd: Date
  subscriptionStart: Date
}

input IpoTermsInput {
  """In Egyptian pounds."""
  pricePerShare: Float
  stakePercent: Float
  subscriptionEnd: Date
  subscriptionStart: Date
}

enum Language {
  ar
  en
}

"""
A change of 5% or more in one session, and what coincided with it. It states no cause.
"""
type LargeMove {
  """At least 15 minutes ago."""
  asOf: DateTime!

  """A dividend or a capital change is not part of it."""
  changePct: Float!
  day: Date!

  """From the previous close to the end of `day`, the most important first."""
  filings: [Event!]!

  """Of the EGX30."""
  indexChangePct: Float

  """The quoted fall is larger, by the dividend."""
  isExDividend: Boolean!

  """The median of the sector's other shares."""
  sectorChangePct: Float

  """
  The time of the check that found no filing. Null if there was one, or one may be missing.
  """
  unfiledUntil: DateTime

  """The session's volume so far, over the median of the month before."""
  volumeRatio: Float
}

input ManualActionInput {
  facts: [FactInput!]!
  stage: Stage
  topic: Topic!
}

input ManualEventInput {
  companyIds: [ID!]!
  origin: SourceOrigin!
  summaryAr: String
  summaryEn: String

  """Required, except for a rate decision."""
  titleAr: String
  titleEn: String
  url: String!
}

"""The latest session. Every figure is at least 15 minutes old."""
type Market {
  indices: [MarketIndex!]!

  """The source gave only volumes, which are valued at the last price."""
  isTurnoverEstimated: Boolean!
  largestFalls: [ShareMove!]!
  largestRises: [ShareMove!]!
  mostTraded: [ShareMove!]!
  nextRateMeeting: Date
  policyRate: PolicyRate

  """The largest rise first."""
  sectors: [SectorMove!]!
  summary: MarketSummary
}

type MarketIndex {
  asOf: DateTime!
  changePct: Float!
  code: IndexCode!
  last: Float!

  """Oldest first."""
  points(range: ChartRange! = month): [PricePoint!]!

  """
  The latest session, or a month of closes if only that session's close is stored.
  """
  sparkline: IndexSparkline!
}

type MarketSummary {
  asOf: DateTime!
  fallingCount: Int!
  risingCount: Int!
  turnoverEgp: Float
  unchangedCount: Int!
}

type MatterStep {
  """Null until it is announced."""
  date: Date

  """
  A filing says that it took place. A scheduled step passes with its date instead.
  """
  isDone: Boolean!
  kind: MatterStepKind!
  labelAr: String!
  labelEn: String!

  """Cairo time as HH:mm."""
  time: String
}

enum MatterStepKind {
  approval
  assembly
  call
  cancellation
  completion
  cut_off
  delisting
  distribution
  first_instalment
  last_instalment
  offer_end
  offer_start
  payment
  postponement
  proposal
  request
  resumption
  subscription_end
  subscription_start
  suspension
}

type MessageCheck {
  """Filings after this time may be missing from the answer."""
  checkedAt: DateTime!

  """The verdict is about the first."""
  companies: [Company!]!
  differences: [MessageDifference!]!

  """
  The event that the verdict rests on. For `nothing_found`, an older one on the same subject.
  """
  event: Event
  headlineAr: String!
  headlineEn: String!

  """The parts of the message that the verdict is about, in order."""
  highlights: [MessageHighlight!]!
  subjectAr: String
  subjectEn: String

  """The events of the same matter, newest first."""
  thread: [Event!]!
  topic: Topic
  verdict: Verdict!
}

"""
What the message says, and what was published instead. The latter is null when nothing was found.
"""
type MessageDifference {
  claimedAr: String!
  claimedEn: String!
  publishedAr: String
  publishedEn: String
}

"""UTF-16 offsets into the message. `end` is exclusive."""
type MessageHighlight {
  end: Int!
  start: Int!
}

type Mutation {
  """
  Publishes a statement. A second entry with the same origin, Arabic title, first company and day corrects the first.
  """
  addEvent(
    """Without it, the topic and the facts are read from the text."""
    action: ManualActionInput
    input: ManualEventInput!

    """Stands for an `action` of the topic `ipo`."""
    ipoTerms: IpoTermsInput

    """
    Replaces another editor's entry. It is `currentEvent.version` of the `VERSION_CONFLICT` error.
    """
    replacedVersion: Int
  ): Event!

  """`addEvent` for the central bank's decision."""
  addRateDecision(
    input: RateDecisionInput!

    """
    Replaces another editor's entry. It is `currentEvent.version` of the `VERSION_CONFLICT` error.
    """
    replacedVersion: Int
  ): Event!

  """
  Clears the flags and resolves the reports. Fails while the text has advice.
  """
  approveEvent(
    """Publishes the figures that were withheld as implausible."""
    confirmsFigures: Boolean! = false
    event: EventVersionInput!

    """The newest report that the editor saw. Later ones stay open."""
    lastReportId: ID
  ): Event!

  """Also ends every other session of the user."""
  changePassword(currentPassword: String!, newPassword: String!): Boolean!

  """
  Corrects companies, topic, stage and facts. Wording, importance, calendar and alerts follow.
  """
  correctEvent(
    """Null restores the sources' values."""
    correction: CorrectionInput
    event: EventVersionInput!
  ): Event!

  """False if the campaign is not active."""
  countAdInteraction(adId: ID!, interaction: AdInteraction!): Boolean!

  """Deletes the account and all its data at once."""
  deleteAccount(password: String!): Boolean!

  """For editors: deletes an entry for which `isManual` is true."""
  deleteCalendarEntry(entry: CalendarEntryVersionInput!): Boolean!

  """
  A held event is published as soon as its text has no advice. Another figure in a title corrects the fact.
  """
  editEventText(
    event: EventVersionInput!

    """Null restores the composed text."""
    text: EventTextInput
  ): Event!

  """Completes a sign-up, sign-in or password reset."""
  exchangeCode(challengeId: ID!, code: String!, codeVerifier: String!): SessionTokens!

  """Marks the alert with the id `upTo`, and every older one, as read."""
  markAlertsRead(upTo: ID!): User!

  """Marks the alerts of one event as read."""
  markEventAlertsRead(eventId: ID!): User!

  """Merges `event` into `target`, and returns `target`."""
  mergeEvent(event: EventVersionInput!, target: EventVersionInput!): Event!

  """
  Rotates the refresh token. It can be retried until the returned refresh token is used.
  """
  refreshSession(refreshToken: String!): SessionTokens!

  """
  Binds a native FCM or APNs token to this sign-in, replacing its previous token. A token of another account moves here.
  """
  registerDevice(
    """The language of its pushes. Defaults to the account's."""
    lang: Language
    platform: DevicePlatform!
    pushToken: String!
  ): Boolean!
  reportAd(adId: ID!, report: ReportInput!): Boolean!
  reportEvent(eventId: ID!, report: ReportInput!): Boolean!

  """Resolves the open reports up to `lastReportId`. Later ones stay open."""
  resolveAdReports(id: ID!, lastReportId: Int!): AdCampaign!

  """
  For editors: makes a withheld item company news. Returns its event's id.
  """
  restoreWithheldItem(id: ID!): ID!

  """
  For editors: adds an entry, or replaces the content of `entry`. Returns the entry's id.
  """
  saveCalendarEntry(entry: CalendarEntryVersionInput, input: CalendarEntryInput!): ID!

  """
  Pushes a test alert to every device of the user, also in quiet hours. Returns `pending` when it is on its way, or else `no_device` or `skipped`.
  """
  sendTestAlert(
    """Leaves the user time to close the app."""
    delaySeconds: Int! = 0
  ): AlertResult!
  setAdCampaignPaused(id: ID!, isPaused: Boolean!): AdCampaign!
  setEventCompanies(
    """The subject of the news first. Null restores the detected ones."""
    companyIds: [ID!]
    event: EventVersionInput!
  ): Event!
  setEventHidden(event: EventVersionInput!, isHidden: Boolean!): Event!
  setEventImportance(
    event: EventVersionInput!

    """Null restores the computed importance."""
    importance: Int
  ): Event!

  """
  Ends the session of `refreshToken`. Idempotent, and needs no access token.
  """
  signOut(refreshToken: String!): Boolean!
  signOutOtherSessions(password: String!): Boolean!

  """
  Moves a source and its translations to a new event, and returns the event that it left.
  """
  splitSource(event: EventVersionInput!, sourceId: ID!): Event!

  """Mails a code that sets `password`, ends every session and signs in."""
  startPasswordReset(
    """The PKCE S256 challenge."""
    codeChallenge: String!
    email: String!

    """The language of the mail."""
    lang: Language!
    password: String!
  ): Challenge!

  """Checks the password and mails a code that signs in."""
  startSignIn(
    """The PKCE S256 challenge."""
    codeChallenge: String!
    email: String!

    """The language of the mail."""
    lang: Language!
    password: String!
  ): Challenge!

  """Mails a code that creates the account."""
  startSignUp(
    """The PKCE S256 challenge."""
    codeChallenge: String!
    email: String!

    """The language of the mail."""
    lang: Language!
    password: String!
  ): Challenge!

  """
  Applies each edit exactly once and in order, and returns the list. Without edits it only reads.
  """
  syncWatchlist(
    """A random id of the outbox."""
    clientId: ID!
    edits: [WatchlistEditInput!]!
  ): WatchlistSync!

  """
  Reverts the last correction, edit or approval. Repeating it reverts the one before.
  """
  undoEventAction(event: EventVersionInput!): Event!

  """Stops pushes to the device of this sign-in. Signing out does the same."""
  unregisterDevice: Boolean!
  updateSettings(settings: SettingsInput!): User!
}

"""The period after the latest one that was filed."""
type NextResults {
  end: Date!

  """The first filing for the same period of the year before."""
  lastYear: Statement
  monthCount: Int!
}

interface OfferTerms {
  currency: String
  pricePerShare: Float
  subscriptionEnd: Date
  subscriptionStart: Date
}

"""A sentence that tells an attachment's news."""
type Passage {
  attachmentUrl: String!
  crop: Crop
  id: ID!
  lang: Language!
  page: Int!
  pageCount: Int!

  """
  With a `crop`, it has OCR errors and `[…]` for unconfirmed digits, and is only for screen readers.
  """
  text: String!
}

type Period {
  end: Date
  monthCount: Int
  start: Date
}

"""The central bank's overnight rates."""
type PolicyRate {
  """The latest meeting, also if it kept the rates."""
  decidedOn: Date!
  depositRatePercent: Float!
  eventId: ID
  lendingRatePercent: Float
}

"""
Delayed prices that end at the latest quote, adjusted for bonus issues, splits and rights issues.
"""
type PriceChart {
  """
  Up to 12 events since the day of the first point, the most important first.
  """
  events: [Event!]!

  """True when such an action changed a point."""
  isAdjusted: Boolean!

  """Oldest first."""
  points: [PricePoint!]!
  range: ChartRange!
}

type PricePoint {
  asOf: DateTime!
  last: Float!
}

type Publisher {
  nameAr: String!
  nameEn: String!
}

"""The net profit of three months: `statement` less `previousStatement`."""
type Quarter {
  """Null when the filings name none."""
  basis: ResultsBasis
  currency: String!
  end: Date!
  netProfit: Float!

  """The position in the fiscal year, from 1."""
  number: Int!
  previousStatement: Statement
  statement: Statement!
}

type Query {
  about: About!

  """For editors: the campaigns that have not ended."""
  adCampaigns: [AdCampaign!]!

  """The active campaigns, the same for every reader."""
  ads: [Ad!]!

  """The caller supplies the list, so a guest can use it."""
  briefing(markers: [ReadMarkerInput!]!): Briefing!

  """The entries that overlap a range of days, by date and time."""
  calendarEntries(
    companyIds: [ID!]

    """Defaults to today in Cairo."""
    from: Date

    """At most, and by default, 400 days after `from`."""
    to: Date
    types: [CalendarEntryType!]
  ): [CalendarEntry!]!

  """
  What became of entries that a client has copied. Unknown ids are left out.
  """
  calendarSuccessors(ids: [ID!]!): [CalendarSuccessor!]!

  """
  Compares a chat message of up to 1000 characters with what was published. The text is neither stored nor logged.
  """
  checkMessage(text: String!): MessageCheck!
  companies: [Company!]!
  company(
    """A company id, or a current or former symbol."""
    id: ID!
  ): Company

  """The histories of up to 100 companies. An unknown id is left out."""
  companyHistories(companyIds: [ID!]!): [CompanyHistory!]!
  companyHistory(
    """A company id, or a current or former symbol."""
    companyId: ID!
  ): CompanyHistory

  """All that is stored about the signed-in user, as a JSON document."""
  dataExport: String!

  """
  A published event. The id of a merged event returns the event that it was merged into.
  """
  event(id: ID!): Event

  """
  The events to keep offline: the first 200 of the feed, and the first page for high importance and for `companyIds`. Null when its digest is `knownDigest`.
  """
  eventManifest(companyIds: [ID!]!, knownDigest: String, minImportance: Int!): EventManifest

  """
  The published events among `ids`, in no order. Hidden and merged events are left out.
  """
  events(ids: [ID!]!): [Event!]!

  """
  Published events by Cairo day, then importance, then ownership, then company size, then time. Later pages keep the ranking of the first.
  """
  feed(
    """
    A `nextCursor`. Only events that were published, or ranked anew, since its first page was read.
    """
    addedAfter: String
    after: String

    """Only events of these companies."""
    companyIds: [ID!]

    """Only events of this day."""
    day: Date
    first: Int! = 20

    """Only events of these kinds."""
    kinds: [EventKind!]
    minImportance: Int! = 2

    """Leaves out the events with `isPaperwork`."""
    omitsPaperwork: Boolean

    """Events of these companies rank first among equals."""
    ownedCompanyIds: [ID!]

    """Only events with an action of this topic."""
    topic: Topic
  ): EventPage!

  """
  The time from which the exchange's filings may be missing. Null while they are up to date.
  """
  filingsBehindSince: DateTime

  """
  The exchange's 200 latest holidays and shortened sessions, newest first.
  """
  holidays: [Holiday!]!

  """
  Tells a phone whose session has ended whether to erase the data of its user.
  """
  isAccountDeleted(
    """The session's last one. It can be expired."""
    accessToken: String!
  ): Boolean!

  """For editors: the manual entries of any date, the last edited first."""
  manualCalendarEntries: [CalendarEntry!]!
  market: Market!

  """`open`, `closed` or `outdated`."""
  marketState: TradingState!

  """For editors."""
  reviewCalendarEntry(id: ID!): CalendarEntry

  """
  For editors: an event of any status. A merged id returns the event that it was merged into.
  """
  reviewEvent(id: ID!): Event

  """For editors."""
  reviewEventCount(list: ReviewList!): Int!

  """
  For editors. `flagged` and `reported` list the most urgent event first, the others the newest.
  """
  reviewEvents(after: String, list: ReviewList!): EventPage!

  """
  Published events, newest first, whose text or company has a word that starts with, or translates, each of the six longest words of `text`.
  """
  searchEvents(after: String, first: Int! = 20, text: String!): EventPage!

  """For editors."""
  sourceStatuses: [SourceStatus!]!
  stock(
    """As for `company`."""
    id: ID!
  ): Stock

  """Null for a request without an access token."""
  viewer: User

  """
  A row for each marker of a known company. The caller supplies the list, so a guest can use it.
  """
  watchedStocks(markers: [ReadMarkerInput!]!): [WatchedStock!]!

  """For editors: the 100 most recent, newest first."""
  withheldItems: [WithheldItem!]!
}

"""A price that is at least 15 minutes old."""
type Quote {
  asOf: DateTime!

  """A bonus issue, split or rights issue is not part of it."""
  changePct: Float!
  currency: String!

  """
  The session's highest trade so far. `last` can lie outside `low` and `high`.
  """
  high: Float
  last: Float!
  low: Float

  """In `currency`."""
  marketValue: Float
  previousClose: Float

  """In pounds, whatever `currency` is."""
  turnoverEgp: Float

  """Shares traded in the session so far."""
  volume: Float
}

enum RateDecision {
  cut
  raised
  unchanged
}

input RateDecisionInput {
  """Unsigned. Required unless the rates are unchanged."""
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

"""A record that failed validation."""
type RejectedRecord {
  excerpt: String!
  id: ID!
  reason: String!
  receivedAt: DateTime!
}

"""A problem that a reader reported. Editors are not told who."""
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
  documents
  flagged
  hidden
  published
  reported
}

type ReviewedAction {
  facts: [ReviewedFact!]!
  stage: Stage!
  topic: Topic!
}

type ReviewedFact {
  name: String!

  """
  The value that an editor replaced. It equals `value` for a fact that is not corrected.
  """
  sourceValue: String
  value: String
}

enum Role {
  editor
  user
}

type SectorMove {
  """The median of the sector's traded shares."""
  changePct: Float!
  nameAr: String
  nameEn: String!
  shareCount: Int!
}

type SectorReporter {
  """Null unless both periods made a profit."""
  changePercent: Float
  company: Company!

  """Consolidated, if there is one."""
  statement: Statement!
}

type SectorResults {
  """The sector's listed companies."""
  companyCount: Int!

  """Null with fewer than three changes."""
  medianChangePercent: Float

  """The largest change first."""
  reporters: [SectorReporter!]!
}

type SessionTokens {
  """Sent as `Authorization: Bearer <token>`."""
  accessToken: String!

  """The lifetime of `accessToken`."""
  expiresInSeconds: Int!
  refreshToken: String!
  user: User!
}

"""
An omitted field keeps its value. Null for both `quietStart` and `quietEnd` turns quiet hours off.
"""
input SettingsInput {
  alertThreshold: Int
  briefingAlerts: Boolean
  cutOffReminders: Boolean

  """The language of mail, and of this sign-in's device."""
  lang: Language
  largeMoveAlerts: Boolean
  quietEnd: String
  quietStart: String
  rateAlerts: Boolean
  timeZone: String
}

"""An action that changes every owner's share count at no cost."""
type ShareChange {
  action: ShareChangeAction!
  eventId: ID!

  """The first day of the new count."""
  exDate: Date!

  """Shares after, for each share before."""
  factor: Float!
}

enum ShareChangeAction {
  bonus
  reverse_split
  split
}

type ShareMove {
  """A dividend or a capital change is not part of it."""
  changePct: Float!
  company: Company!
  currency: String!
  last: Float!
  turnoverEgp: Float
}

"""A filing or press item of an event, in one language."""
type Source {
  id: ID!
  isOfficial: Boolean!
  lang: Language!
  publishedAt: DateTime!
  publisherNameAr: String!
  publisherNameEn: String!

  """Equal for the translations of one report."""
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
  """
  The time from which records may be missing. Null while the source is healthy.
  """
  behindSince: DateTime

  """Consecutive failed polls."""
  failureCount: Int!
  health: SourceHealth!

  """The source's name in the operator's settings."""
  id: ID!
  lastError: String
  lastRecordAt: DateTime
  lastSuccessAt: DateTime
  nextPollAt: DateTime!

  """The 20 most recent, newest first."""
  rejectedRecords: [RejectedRecord!]!
}

type SourceText {
  """The text of a filing without its header, or the lead of a press item."""
  body: String!

  """
  True while an `implausible_figures` flag of the event refers to this source.
  """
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

"""The net profit from the start of a fiscal year to `end`."""
type Statement {
  basis: ResultsBasis
  currency: String!
  end: Date!
  eventId: ID!
  filedOn: Date!
  monthCount: Int!
  netProfit: Float!
  origin: StatementOrigin!

  """For the same months of the year before, as this filing states it."""
  priorNetProfit: Float
}

"""
`rescaled`: the filing misstates its unit, as another filing proves. `summed`: it gives the last quarter alone, which was added to the period before. `comparative`: the figure comes from the next year's filing.
"""
enum StatementOrigin {
  comparative
  filed
  rescaled
  summed
}

"""The history of one company."""
type Stock {
  chart(range: ChartRange! = month): PriceChart!

  """Events of any importance, in the order of the feed."""
  events(after: String, kinds: [EventKind!], omitsPaperwork: Boolean): EventPage!

  """The server's time, to use as `lastReadAt`."""
  fetchedAt: DateTime!

  """The company id."""
  id: ID!

  """The latest one of the last 10 days."""
  largeMove: LargeMove

  """The events of `WatchedStock.unreadEventIds`."""
  unreadEvents(
    """Without it, no event is unread."""
    lastReadAt: DateTime
  ): [Event!]!
}

type Subscription {
  """
  Emits an event when it is published, and again each time it is updated.
  """
  eventPublished: Event!

  """
  Emits the id of a published event when it is hidden, held or merged into another.
  """
  eventWithdrawn: ID!
}

"""
A right to subscribe for new shares, with a price that is at least 15 minutes old.
"""
type SubscriptionRight {
  asOf: DateTime!
  changePct: Float!
  currency: String!
  last: Float!
  symbol: String!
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

"""
`outdated`: the market is open but no quotes arrive. `not_traded`: the latest session has quotes only for other shares.
"""
enum TradingState {
  closed
  delisted
  not_traded
  open
  outdated
  suspended
}

"""The net profit of the twelve months to `end`."""
type TrailingProfit {
  basis: ResultsBasis
  currency: String!
  end: Date!
  netProfit: Float!
}

type UnreadAttachment {
  attachment: Attachment!
  failure: String!
}

type UnreadEntry {
  eventId: ID!

  """The earliest `lastReadAt` that counts it as read."""
  listedAt: DateTime!
  rankedAt: DateTime!
}

"""The signed-in user. No field returns another user."""
type User {
  """The lowest importance that alerts: 4 or 5."""
  alertThreshold: Int!
  briefingAlerts: Boolean!
  cutOffReminders: Boolean!
  email: String!
  id: ID!

  """Alerts of published events and calendar entries, newest first."""
  inbox(after: String, first: Int! = 20): AlertPage!
  lang: Language!
  largeMoveAlerts: Boolean!

  """
  HH:mm in `timeZone`. Earlier than `quietStart` if the range crosses midnight.
  """
  quietEnd: String

  """HH:mm in `timeZone`."""
  quietStart: String
  rateAlerts: Boolean!
  role: Role!

  """An IANA name."""
  timeZone: String!
  unreadAlertCount: Int!
  watchlist: [WatchItem!]!
}

"""
`differs`: the matter is official, but a filing contradicts or does not state a part of the message. `nothing_found` does not mean false. `unclear`: no company was recognised.
"""
enum Verdict {
  denied
  differs
  nothing_found
  official
  reported
  unclear
}

type WatchItem {
  alertLevel: AlertLevel!
  companyId: ID!
  isOwned: Boolean!
  lastReadAt: DateTime!
}

type WatchedStock {
  company: Company!

  """The company id."""
  id: ID!

  """The marker's value."""
  lastReadAt: DateTime!

  """
  The delayed prices of the latest quote's session, one for each 15 minutes.
  """
  sparkline: [Float!]!

  """
  The events of the last 30 days, paperwork aside, that are newer than `lastReadAt`.
  """
  unreadCount: Int!

  """
  What `unreadCount` counts, so that a client can subtract the events that it has shown.
  """
  unreadEntries: [UnreadEntry!]!

  """The 3 most important of the events that `unreadCount` counts."""
  unreadEventIds: [ID!]!
}

input WatchlistEditInput {
  """For `move`. Null moves to the top."""
  afterCompanyId: ID

  """For `add`, `restore` and `set_alert_level`."""
  alertLevel: AlertLevel
  companyId: ID!

  """For `restore`: the position before the removal, from 0."""
  index: Int

  """For `add`, `restore` and `set_owned`."""
  isOwned: Boolean

  """
  For `add`, `restore` and `mark_read`. The default and the maximum is now.
  """
  lastReadAt: DateTime

  """Counts from 1 for each `clientId`, without gaps."""
  sequence: Int!
  type: WatchlistEditType!
}

enum WatchlistEditType {
  add
  mark_read
  move
  remove
  restore
  set_alert_level
  set_owned
}

type WatchlistSync {
  items: [WatchItem!]!

  """Edits up to this number can leave the outbox."""
  lastSequence: Int!
  refusedEdits: [RefusedEdit!]!
}

"""An article that names a listed company and was not published."""
type WithheldItem {
  companies: [Company!]!
  id: ID!
  lead: String!
  publishedAt: DateTime!
  reason: WithholdingReason!
  sourceName: String!
  title: String!
  url: String
}

enum WithholdingReason {
  off_topic
  tip
}
