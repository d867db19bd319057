query DataExport {
  dataExport
}

mutation SignOutOtherSessions($password: String!) {
  signOutOtherSessions(password: $password)
}

mutation DeleteAccount($password: String!) {
  deleteAccount(password: $password)
}

mutation SignOut($refreshToken: String!) {
  signOut(refreshToken: $refreshToken)
}

mutation RefreshSession($refreshToken: String!) {
  session: refreshSession(refreshToken: $refreshToken) {
    ...Session
  }
}

mutation StartSignIn($email: String!, $password: String!, $codeChallenge: String!, $lang: Language!) {
  challenge: startSignIn(
    email: $email
    password: $password
    codeChallenge: $codeChallenge
    lang: $lang
  ) {
    challengeId
    codeLength
  }
}

mutation StartSignUp($email: String!, $password: String!, $codeChallenge: String!, $lang: Language!) {
  challenge: startSignUp(
    email: $email
    password: $password
    codeChallenge: $codeChallenge
    lang: $lang
  ) {
    challengeId
    codeLength
  }
}

mutation StartPasswordReset($email: String!, $password: String!, $codeChallenge: String!, $lang: Language!) {
  challenge: startPasswordReset(
    email: $email
    password: $password
    codeChallenge: $codeChallenge
    lang: $lang
  ) {
    challengeId
    codeLength
  }
}

mutation ExchangeCode($challengeId: ID!, $code: String!, $codeVerifier: String!) {
  session: exchangeCode(
    challengeId: $challengeId
    code: $code
    codeVerifier: $codeVerifier
  ) {
    ...Session
  }
}

mutation ChangePassword($currentPassword: String!, $newPassword: String!) {
  changePassword(currentPassword: $currentPassword, newPassword: $newPassword)
}

fragment Viewer on User {
  id
  email
  role
  lang
  timeZone
  alertThreshold
  quietStart
  quietEnd
  rateAlerts
  cutOffReminders
}

fragment Session on SessionTokens {
  accessToken
  refreshToken
  viewer: user {
    ...Viewer
  }
}

query Viewer {
  viewer {
    ...Viewer
  }
}

mutation UpdateSettings($settings: SettingsInput!) {
  viewer: updateSettings(settings: $settings) {
    ...Viewer
  }
}

fragment Ad on Ad {
  id
  advertiserAr
  advertiserEn
  textAr
  textEn
  url
  endDate
}

fragment Campaign on AdCampaign {
  id
  startDate
  isPaused
  ad {
    ...Ad
  }
  openReports {
    id
    reason
    note
    createdAt
  }
}

mutation SetAdCampaignPaused($id: ID!, $isPaused: Boolean!) {
  setAdCampaignPaused(id: $id, isPaused: $isPaused) {
    ...Campaign
  }
}

mutation ResolveAdReports($id: ID!, $lastReportId: Int!) {
  resolveAdReports(id: $id, lastReportId: $lastReportId) {
    ...Campaign
  }
}

query AdCampaigns {
  adCampaigns {
    ...Campaign
  }
}

mutation ReportAd($adId: ID!, $report: ReportInput!) {
  reportAd(adId: $adId, report: $report)
}

mutation CountAdInteraction($adId: ID!, $interaction: AdInteraction!) {
  countAdInteraction(adId: $adId, interaction: $interaction)
}

mutation RegisterDevice($pushToken: String!, $platform: DevicePlatform!) {
  registerDevice(pushToken: $pushToken, platform: $platform)
}

mutation UnregisterDevice {
  unregisterDevice
}

mutation SendTestAlert($delaySeconds: Int!) {
  sendTestAlert(delaySeconds: $delaySeconds)
}

fragment AlertCard on Alert {
  id
  kind
  result
  qualifiedAt
  isRead
  event {
    id
    titleAr
    titleEn
    ...EventByline
  }
  calendarEntry {
    ...CalendarEntry
  }
}

query UnreadAlertCount {
  viewer {
    id
    unreadAlertCount
  }
}

query Inbox($after: String) {
  viewer {
    id
    unreadAlertCount
    inbox(after: $after) {
      alerts {
        ...AlertCard
      }
      nextCursor
    }
  }
}

mutation MarkAlertsRead($upTo: ID!) {
  markAlertsRead(upTo: $upTo) {
    id
    unreadAlertCount
  }
}

mutation MarkEventAlertsRead($eventId: ID!) {
  markEventAlertsRead(eventId: $eventId) {
    id
    unreadAlertCount
  }
}

fragment CalendarEntry on CalendarEntry {
  id
  sequence
  type
  status
  date
  endDate
  time
  titleAr
  titleEn
  summaryAr
  summaryEn
  detailsAr
  detailsEn
  eventId
  companies {
    id
    symbol
  }
}

query Calendar {
  calendarEntries {
    ...CalendarEntry
  }
}

fragment EventDates on Event {
  id
  calendarEntries {
    ...CalendarEntry
  }
}

query Companies {
  companies {
    ...CompanyName
    nameAr
    nameEn
    aliases
    isEgx30
    isListed
  }
}

fragment CompanyName on Company {
  id
  symbol
  shortNameAr
  shortNameEn
  sectorAr
  sectorEn
}

fragment DelayedQuote on Company {
  tradingState
  quote {
    last
    changePct
    currency
    asOf
  }
}

fragment AffectedStock on Company {
  ...CompanyName
  ...DelayedQuote
}

fragment EventByline on Event {
  importance
  topic
  action
  standing
}

fragment EventCard on Event {
  id
  titleAr
  titleEn
  rankedAt
  sourceCount
  companies {
    id
    symbol
  }
  ...EventByline
  ...OwnerLine
}

fragment EventDetail on Event {
  id
  titleAr
  titleEn
  rankedAt
  companies {
    ...AffectedStock
  }
  ...EventByline
  ...Explanation
  ...EventFacts
  ...EventDates
  ...Summary
  ...Thread
  ...ImportanceReasons
  ...SourceList
}

query Event($id: ID!) {
  event(id: $id) {
    ...EventDetail
  }
}

fragment Explanation on Event {
  whyAr
  whyEn
  ...OwnerLine
}

fragment AssemblyFacts on AssemblyFacts {
  type
  date
  time
}

fragment CapitalFacts on CapitalFacts {
  action
  shareRatio
  pricePerShare
  currency
  cutOffDate
  exDate
  paymentDate
  subscriptionStart
  subscriptionEnd
}

fragment DividendFacts on DividendFacts {
  currency
  perShare
  cutOffDate
  exDate
  paymentDate
  instalments {
    perShare
    cutOffDate
    exDate
    paymentDate
  }
}

fragment EventFacts on Event {
  action
  stage
  standing
  facts {
    __typename
    ...AssemblyFacts
    ...CapitalFacts
    ...DividendFacts
    ...IpoFacts
    ...RateFacts
    ...ResultsFacts
    ...TenderOfferFacts
  }
}

fragment IpoFacts on IpoFacts {
  pricePerShare
  currency
  stakePercent
  subscriptionStart
  subscriptionEnd
}

fragment RateFacts on RateFacts {
  decision
  changeBasisPoints
  depositRatePercent
  lendingRatePercent
}

fragment ResultsFigures on ResultsFacts {
  basis
  currency
  netProfit
  priorNetProfit
  period {
    start
    end
    monthCount
  }
  priorPeriod {
    start
    end
    monthCount
  }
}

fragment ResultsFacts on ResultsFacts {
  ...ResultsFigures
  standalone {
    ...ResultsFigures
  }
}

fragment TenderOfferFacts on DealFacts {
  pricePerShare
  currency
  stakePercent
}

fragment ImportanceReasons on Event {
  importance
  importanceReasons {
    code
    points
  }
}

fragment OwnerLine on Event {
  topic
  action
  stage
  standing
  hasWithdrawnTerms
  companies {
    id
    isin
    symbol
    currency
  }
  facts {
    __typename
    ... on DividendFacts {
      currency
      perShare
      cutOffDate
      exDate
      paymentDate
      instalments {
        perShare
        paymentDate
      }
    }
    ... on CapitalFacts {
      currency
      shareRatio
      pricePerShare
      cutOffDate
      exDate
      paymentDate
    }
    ... on DealFacts {
      currency
      pricePerShare
    }
    ... on RateFacts {
      decision
    }
  }
}

fragment Source on Source {
  id
  reportKey
  isOfficial
  lang
  publisherNameAr
  publisherNameEn
  publishedAt
  title
  url
}

fragment SourceList on Event {
  sources {
    ...Source
  }
}

fragment Summary on Event {
  summaryAr
  summaryEn
}

fragment Thread on Event {
  id
  thread {
    id
    titleAr
    titleEn
    topic
    standing
    rankedAt
  }
}

query Feed($minImportance: Int!, $companyIds: [ID!], $ownedCompanyIds: [ID!], $after: String) {
  filingsBehindSince
  ads {
    ...Ad
  }
  feed(
    minImportance: $minImportance
    companyIds: $companyIds
    ownedCompanyIds: $ownedCompanyIds
    after: $after
  ) {
    events {
      day
      ...EventCard
    }
    nextCursor
  }
}

subscription EventPublished {
  eventPublished {
    ...EventCard
  }
}

query MissedEvents($minImportance: Int!, $companyIds: [ID!], $ownedCompanyIds: [ID!]) {
  filingsBehindSince
  feed(
    minImportance: $minImportance
    companyIds: $companyIds
    ownedCompanyIds: $ownedCompanyIds
    first: 20
  ) {
    events {
      ...EventCard
    }
    nextCursor
  }
}

query OfflineEvents($ids: [ID!]!) {
  cards: events(ids: $ids) {
    kind
    ...EventCard
  }
  details: events(ids: $ids) {
    ...EventDetail
  }
}

query EventManifest($minImportance: Int!, $companyIds: [ID!]!, $knownDigest: String) {
  eventManifest(
    minImportance: $minImportance
    companyIds: $companyIds
    knownDigest: $knownDigest
  ) {
    digest
    entries {
      eventId
      revision
      isPersonal
    }
  }
}

query PublishedEvents($ids: [ID!]!) {
  events(ids: $ids) {
    id
  }
}

query Probe {
  __typename
}

mutation ReportEvent($eventId: ID!, $report: ReportInput!) {
  reportEvent(eventId: $eventId, report: $report)
}

query MergeCandidates($id: ID!, $text: String!, $isSearching: Boolean!) {
  searchEvents(text: $text) @include(if: $isSearching) {
    events {
      ...VersionedEvent
    }
    nextCursor
  }
  reviewEvent(id: $id) @skip(if: $isSearching) {
    id
    review {
      mergeCandidates {
        ...VersionedEvent
      }
    }
  }
}

mutation ApproveEvent($event: EventVersionInput!, $lastReportId: ID, $confirmsFigures: Boolean!) {
  approveEvent(
    event: $event
    lastReportId: $lastReportId
    confirmsFigures: $confirmsFigures
  ) {
    ...ReviewEvent
  }
}

mutation EditEventText($event: EventVersionInput!, $text: EventTextInput) {
  editEventText(event: $event, text: $text) {
    ...ReviewEvent
  }
}

mutation SetEventImportance($event: EventVersionInput!, $importance: Int) {
  setEventImportance(event: $event, importance: $importance) {
    ...ReviewEvent
  }
}

mutation SetEventCompanies($event: EventVersionInput!, $companyIds: [ID!]) {
  setEventCompanies(event: $event, companyIds: $companyIds) {
    ...ReviewEvent
  }
}

mutation SetEventHidden($event: EventVersionInput!, $isHidden: Boolean!) {
  setEventHidden(event: $event, isHidden: $isHidden) {
    ...ReviewEvent
  }
}

mutation MergeEvent($event: EventVersionInput!, $target: EventVersionInput!) {
  mergeEvent(event: $event, target: $target) {
    ...ReviewEvent
  }
}

mutation SplitSource($event: EventVersionInput!, $sourceId: ID!) {
  splitSource(event: $event, sourceId: $sourceId) {
    ...ReviewEvent
  }
}

fragment VersionedEvent on Event {
  ...ReviewCard
  summaryAr
  summaryEn
  whyAr
  whyEn
  review {
    version
  }
}

fragment ReviewEvent on Event {
  ...VersionedEvent
  review {
    editedFields
    hasEditedImportance
    hasEditedCompanies
    openReports {
      id
      reason
      note
      createdAt
    }
    sourceTexts {
      body
      hasWithheldFigures
      source {
        ...Source
      }
    }
    history {
      ...EditorAction
    }
  }
}

query ReviewEvent($id: ID!) {
  reviewEvent(id: $id) {
    ...ReviewEvent
  }
}

fragment EditableEntry on CalendarEntry {
  ...CalendarEntry
  history {
    ...EditorAction
  }
}

mutation SaveCalendarEntry($input: CalendarEntryInput!, $entry: CalendarEntryVersionInput) {
  saveCalendarEntry(input: $input, entry: $entry)
}

query EditableEntry($id: ID!) {
  reviewCalendarEntry(id: $id) {
    ...EditableEntry
  }
}

mutation AddEvent($input: ManualEventInput!, $ipoTerms: IpoTermsInput, $replacedVersion: Int) {
  addEvent(input: $input, ipoTerms: $ipoTerms, replacedVersion: $replacedVersion) {
    id
  }
}

mutation AddRateDecision($input: RateDecisionInput!, $replacedVersion: Int) {
  addRateDecision(input: $input, replacedVersion: $replacedVersion) {
    id
  }
}

fragment EditorAction on EditorAction {
  id
  type
  editorEmail
  createdAt
  changes {
    field
    oldValue
    newValue
  }
}

query ReviewEvents($list: ReviewList!, $after: String) {
  reviewEvents(list: $list, after: $after) {
    events {
      ...ReviewCard
    }
    nextCursor
  }
}

query QueueSummary {
  flaggedCount: reviewEventCount(list: flagged)
  reportedCount: reviewEventCount(list: reported)
  sourceStatuses {
    id
    health
  }
  adCampaigns {
    id
    isPaused
    openReports {
      id
    }
  }
}

fragment ReviewCard on Event {
  id
  titleAr
  titleEn
  rankedAt
  companies {
    id
    symbol
  }
  review {
    status
    flagReasons
    openReportCount
  }
  ...EventByline
}

query SourceStatuses {
  sourceStatuses {
    id
    health
    behindSince
    lastSuccessAt
    lastRecordAt
    nextPollAt
    lastError
    rejectedRecords {
      id
      reason
      excerpt
      receivedAt
    }
  }
}

query SearchEvents($text: String!, $after: String) {
  searchEvents(text: $text, after: $after) {
    events {
      ...EventCard
    }
    nextCursor
  }
}

fragment PriceChart on PriceChart {
  range
  points {
    asOf
    last
  }
  events {
    ...EventRow
  }
}

fragment EventRow on Event {
  id
  titleAr
  titleEn
  rankedAt
  ...EventByline
}

query StockEvents($id: ID!, $kinds: [EventKind!], $after: String) {
  stock(id: $id) {
    id
    fetchedAt
    events(kinds: $kinds, after: $after) {
      events {
        ...EventCard
      }
      nextCursor
    }
  }
}

fragment StockHeader on Company {
  ...CompanyName
  ...DelayedQuote
}

query Stock($id: ID!, $range: ChartRange!) {
  company(id: $id) {
    ...StockHeader
  }
  stock(id: $id) {
    id
    chart(range: $range) {
      ...PriceChart
    }
  }
}

query CachedStockHeader($id: ID!) {
  company(id: $id) {
    ...StockHeader
  }
}

query StockPage($id: ID!, $range: ChartRange!, $lastReadAt: DateTime) {
  company(id: $id) {
    ...StockHeader
  }
  stock(id: $id) {
    id
    fetchedAt
    chart(range: $range) {
      ...PriceChart
    }
    unreadEvents(lastReadAt: $lastReadAt) {
      ...EventRow
    }
    events {
      events {
        ...EventCard
      }
      nextCursor
    }
  }
}

mutation SyncWatchlist($clientId: ID!, $edits: [WatchlistEditInput!]!) {
  syncWatchlist(clientId: $clientId, edits: $edits) {
    lastSequence
    items {
      companyId
      isOwned
      alertLevel
      lastReadAt
    }
    refusedEdits {
      companyId
      reason
    }
  }
}

query Watchlist($markers: [ReadMarkerInput!]!) {
  marketState
  watchedStocks(markers: $markers) {
    id
    lastReadAt
    unreadCount
    unreadEventIds
    sparkline
    company {
      ...CompanyName
      ...DelayedQuote
    }
  }
}
