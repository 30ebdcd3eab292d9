/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
export type AccountAvatarUrl = string | null;

export type AccountPortraitUrl = string | null;

export type AccountRole = typeof AccountRole[keyof typeof AccountRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AccountRole = {
  fan: 'fan',
  star: 'star',
  staff: 'staff',
} as const;

export type AccountEmail = string | null;

export type AccountPhone = string | null;

export type AccountStarStatus = 'pending' | 'verified' | 'rejected' | null;

export type AccountAccountStatus = typeof AccountAccountStatus[keyof typeof AccountAccountStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AccountAccountStatus = {
  active: 'active',
  suspended: 'suspended',
  banned: 'banned',
} as const;

export type AccountMutedUntil = string | null;

export type AccountDeletionRequestedAt = string | null;

export interface Account {
  id: string;
  displayName: string;
  avatarUrl: AccountAvatarUrl;
  portraitUrl: AccountPortraitUrl;
  isStar: boolean;
  role: AccountRole;
  email: AccountEmail;
  phone: AccountPhone;
  language: Language;
  isOnboarded: boolean;
  isAdult: boolean;
  isAvatarInReview: boolean;
  starStatus: AccountStarStatus;
  accountStatus: AccountAccountStatus;
  mutedUntil: AccountMutedUntil;
  deletionRequestedAt: AccountDeletionRequestedAt;
  createdAt: string;
  currency: string;
}

export type AccountChangedEventType = typeof AccountChangedEventType[keyof typeof AccountChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AccountChangedEventType = {
  account_changed: 'account_changed',
} as const;

export interface AccountChangedEvent {
  type: AccountChangedEventType;
  channel: string;
}

export type AccountDecisionGroupName = string | null;

export type AccountDecisionSanction = SanctionKind | null;

export type AccountDecisionSanctionEndsAt = string | null;

export type AccountDecisionAppealDeadline = string | null;

export type AccountDecisionAppealAnyOfStatus = typeof AccountDecisionAppealAnyOfStatus[keyof typeof AccountDecisionAppealAnyOfStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AccountDecisionAppealAnyOfStatus = {
  open: 'open',
  granted: 'granted',
  denied: 'denied',
} as const;

export type AccountDecisionAppealAnyOf = {
  status: AccountDecisionAppealAnyOfStatus;
  statement: string;
  reply: string;
};

export type AccountDecisionAppeal = AccountDecisionAppealAnyOf | null;

export interface AccountDecision {
  id: string;
  source: CaseSource;
  targetType: CaseTargetType;
  groupName: AccountDecisionGroupName;
  text: string;
  previewUrls: string[];
  rule: DecisionRule;
  note: string;
  sanction: AccountDecisionSanction;
  sanctionEndsAt: AccountDecisionSanctionEndsAt;
  isAutomatic: boolean;
  isAutoHidden: boolean;
  isReversed: boolean;
  canAppeal: boolean;
  appealDeadline: AccountDecisionAppealDeadline;
  appeal: AccountDecisionAppeal;
  createdAt: string;
}

export type AccountDecisionPageNextCursor = string | null;

export interface AccountDecisionPage {
  items: AccountDecision[];
  nextCursor: AccountDecisionPageNextCursor;
}

export type AccountRestrictionsAccountStatus = typeof AccountRestrictionsAccountStatus[keyof typeof AccountRestrictionsAccountStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AccountRestrictionsAccountStatus = {
  active: 'active',
  suspended: 'suspended',
  banned: 'banned',
} as const;

export type AccountRestrictionsSuspendedUntil = string | null;

export type AccountRestrictionsMutedUntil = string | null;

export type AccountRestrictionsReportingRestrictedUntil = string | null;

export type AccountRestrictionsViolationsExpireAt = string | null;

export interface AccountRestrictions {
  accountStatus: AccountRestrictionsAccountStatus;
  suspendedUntil: AccountRestrictionsSuspendedUntil;
  mutedUntil: AccountRestrictionsMutedUntil;
  reportingRestrictedUntil: AccountRestrictionsReportingRestrictedUntil;
  violationCount: number;
  violationsExpireAt: AccountRestrictionsViolationsExpireAt;
}

export interface AccountSanctionInput {
  id: string;
  rule: DecisionRule;
  sanction: SanctionInput;
  /**
   * @minLength 0
   * @maxLength 300
   */
  note?: string;
}

export type ActivityType = typeof ActivityType[keyof typeof ActivityType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ActivityType = {
  activity: 'activity',
} as const;

export type ActivityEditedAt = string | null;

export interface Activity {
  type: ActivityType;
  id: string;
  star: UserSummary;
  text: string;
  media: MediaAsset[];
  visibility: Visibility;
  likeCount: number;
  isLiked: boolean;
  publishedAt: string;
  editedAt: ActivityEditedAt;
}

export interface ActivityInput {
  /**
   * @minLength 0
   * @maxLength 2000
   */
  text: string;
  /**
   * @minItems 0
   * @maxItems 10
   */
  mediaIds: string[];
  sendAnyway?: boolean;
}

export type ActivityPageNextCursor = string | null;

export interface ActivityPage {
  items: Activity[];
  nextCursor: ActivityPageNextCursor;
}

export interface Ad {
  id: string;
  advertiser: string;
  text: string;
  linkUrl: string;
  image: MediaAsset;
}

export interface AddressInput {
  /**
   * @minLength 1
   * @maxLength 80
   */
  recipient: string;
  /**
   * @minLength 1
   * @maxLength 160
   */
  line: string;
  /**
   * @minLength 1
   * @maxLength 80
   */
  city: string;
  /**
   * @minLength 0
   * @maxLength 80
   */
  region: string;
  /**
   * @minLength 0
   * @maxLength 16
   */
  postcode: string;
  /** @pattern ^[A-Z]{2}$ */
  country: string;
  /**
   * @minLength 1
   * @maxLength 40
   */
  phone: string;
}

export type AdEventInputType = typeof AdEventInputType[keyof typeof AdEventInputType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AdEventInputType = {
  view: 'view',
  tap: 'tap',
} as const;

export interface AdEventInput {
  type: AdEventInputType;
}

export interface AdInput {
  /**
   * @minLength 1
   * @maxLength 40
   */
  advertiser: string;
  /**
   * @minLength 1
   * @maxLength 140
   */
  text: string;
  /** @maxLength 2000 */
  linkUrl: string;
  mediaId: string;
  startAt: string;
  endAt: string;
}

export interface AdInventory {
  items: Ad[];
}

export interface AppealInput {
  /**
   * @minLength 1
   * @maxLength 1000
   */
  statement: string;
}

export type ApprovalInputOneOfDecision = typeof ApprovalInputOneOfDecision[keyof typeof ApprovalInputOneOfDecision];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ApprovalInputOneOfDecision = {
  approve: 'approve',
} as const;

export type ApprovalInputOneOf = {
  decision: ApprovalInputOneOfDecision;
};

export type ApprovalInputOneOfThreeDecision = typeof ApprovalInputOneOfThreeDecision[keyof typeof ApprovalInputOneOfThreeDecision];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ApprovalInputOneOfThreeDecision = {
  reject: 'reject',
} as const;

export type ApprovalInputOneOfThree = {
  decision: ApprovalInputOneOfThreeDecision;
  /**
   * @minLength 1
   * @maxLength 300
   */
  reason: string;
};

export type ApprovalInput = ApprovalInputOneOf | ApprovalInputOneOfThree;

export type AttendeeAttendedSeconds = number | null;

export type AttendeeCheckedInAt = string | null;

export interface Attendee {
  id: string;
  user: UserSummary;
  attendedSeconds: AttendeeAttendedSeconds;
  hasCertificate: boolean;
  checkedInAt: AttendeeCheckedInAt;
}

export type AttendeePageNextCursor = string | null;

export interface AttendeePage {
  items: Attendee[];
  nextCursor: AttendeePageNextCursor;
}

export type AttendeesChangedEventType = typeof AttendeesChangedEventType[keyof typeof AttendeesChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AttendeesChangedEventType = {
  attendees_changed: 'attendees_changed',
} as const;

export interface AttendeesChangedEvent {
  type: AttendeesChangedEventType;
  channel: string;
  eventId: string;
}

export type AuctionCurrentBidCents = number | null;

export type AuctionPausedAt = string | null;

export type AuctionOwnHighestBidCents = number | null;

export type AuctionSoldPriceCents = number | null;

export interface Auction {
  id: string;
  star: UserSummary;
  title: string;
  description: string;
  media: MediaAsset[];
  visibility: Visibility;
  createdAt: string;
  bidCount: number;
  currentBidCents: AuctionCurrentBidCents;
  minimumBidCents: number;
  endsAt: string;
  extensionCount: number;
  status: AuctionStatus;
  startPriceCents: number;
  minStepCents: number;
  durationHours: number;
  pausedAt: AuctionPausedAt;
  ownHighestBidCents: AuctionOwnHighestBidCents;
  soldPriceCents: AuctionSoldPriceCents;
}

export type AuctionChangedEventType = typeof AuctionChangedEventType[keyof typeof AuctionChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AuctionChangedEventType = {
  auction_changed: 'auction_changed',
} as const;

export interface AuctionChangedEvent {
  type: AuctionChangedEventType;
  channel: string;
}

export type AuctionDetailCurrentBidCents = number | null;

export type AuctionDetailPausedAt = string | null;

export type AuctionDetailOwnHighestBidCents = number | null;

export type AuctionDetailSoldPriceCents = number | null;

export type AuctionDetailOwnOffer = AuctionOffer | null;

export type AuctionDetailBiddingSuspendedUntil = string | null;

export interface AuctionDetail {
  id: string;
  star: UserSummary;
  title: string;
  description: string;
  media: MediaAsset[];
  visibility: Visibility;
  createdAt: string;
  bidCount: number;
  currentBidCents: AuctionDetailCurrentBidCents;
  minimumBidCents: number;
  endsAt: string;
  extensionCount: number;
  status: AuctionStatus;
  startPriceCents: number;
  minStepCents: number;
  durationHours: number;
  pausedAt: AuctionDetailPausedAt;
  ownHighestBidCents: AuctionDetailOwnHighestBidCents;
  soldPriceCents: AuctionDetailSoldPriceCents;
  ownOffer: AuctionDetailOwnOffer;
  isPolicyAccepted: boolean;
  biddingSuspendedUntil: AuctionDetailBiddingSuspendedUntil;
}

export type AuctionFilter = typeof AuctionFilter[keyof typeof AuctionFilter];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AuctionFilter = {
  live: 'live',
  own_bids: 'own_bids',
  ended: 'ended',
} as const;

export interface AuctionInput {
  /**
   * @minLength 1
   * @maxLength 60
   */
  title: string;
  /**
   * @minLength 0
   * @maxLength 2000
   */
  description: string;
  /**
   * @minItems 1
   * @maxItems 10
   */
  mediaIds: string[];
  /**
   * @minimum 100
   * @maximum 100000000
   */
  startPriceCents: number;
  /**
   * @minimum 100
   * @maximum 100000000
   */
  minStepCents: number;
  /**
   * @minimum 1
   * @maximum 336
   */
  durationHours: number;
}

export type AuctionOfferStatus = typeof AuctionOfferStatus[keyof typeof AuctionOfferStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AuctionOfferStatus = {
  open: 'open',
  paid: 'paid',
  declined: 'declined',
  expired: 'expired',
  cancelled: 'cancelled',
} as const;

export interface AuctionOffer {
  id: string;
  purchaseId: string;
  amountCents: number;
  status: AuctionOfferStatus;
  isWinningBid: boolean;
  expiresAt: string;
}

export type AuctionPageNextCursor = string | null;

export interface AuctionPage {
  items: Auction[];
  nextCursor: AuctionPageNextCursor;
}

export type AuctionStatus = typeof AuctionStatus[keyof typeof AuctionStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AuctionStatus = {
  active: 'active',
  awaiting_payment: 'awaiting_payment',
  sold: 'sold',
  unsold: 'unsold',
  withdrawn: 'withdrawn',
} as const;

export type AuditEntryTargetUserAllOfAnyOf = { [key: string]: unknown };

export type AuditEntryTargetUserAllOf = AuditEntryTargetUserAllOfAnyOf | null;

export type AuditEntryTargetUser = UserSummary & AuditEntryTargetUserAllOf;

export type AuditEntryDetails = {[key: string]: string | number | boolean | null};

export interface AuditEntry {
  id: string;
  action: string;
  actor: UserSummary;
  targetId: string;
  targetUser: AuditEntryTargetUser;
  details: AuditEntryDetails;
  createdAt: string;
}

export type AuditEntryPageNextCursor = string | null;

export interface AuditEntryPage {
  items: AuditEntry[];
  nextCursor: AuditEntryPageNextCursor;
}

export type AuditionEntryAnyOf = {
  status: AuditionEntryStatus;
  round: number;
  isShowcased: boolean;
};

export type AuditionEntry = AuditionEntryAnyOf | null;

export interface Audition {
  id: string;
  field: Field;
  title: string;
  cover: MediaAsset;
  status: AuditionStatus;
  opensAt: string;
  closesAt: string;
  currentRound: number;
  roundCount: number;
  entrantCount: number;
  visibility: Visibility;
  entry: AuditionEntry;
  brief: string;
  rounds: AuditionRound[];
  winnerCount: number;
  showcasedWinners: AuditionWinner[];
}

export type AuditionDecisionInputDecision = typeof AuditionDecisionInputDecision[keyof typeof AuditionDecisionInputDecision];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AuditionDecisionInputDecision = {
  shortlist: 'shortlist',
  eliminate: 'eliminate',
} as const;

export interface AuditionDecisionInput {
  videoMediaId: string;
  decision: AuditionDecisionInputDecision;
  /**
   * @minLength 0
   * @maxLength 500
   */
  feedback: string;
}

export type AuditionEntryStatus = typeof AuditionEntryStatus[keyof typeof AuditionEntryStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AuditionEntryStatus = {
  submitted: 'submitted',
  shortlisted: 'shortlisted',
  eliminated: 'eliminated',
  winner: 'winner',
} as const;

export type AuditionInputRoundsItem = {
  /**
   * @minLength 1
   * @maxLength 300
   */
  task: string;
  closesAt: string;
};

export interface AuditionInput {
  field: Field;
  /**
   * @minLength 1
   * @maxLength 80
   */
  title: string;
  /**
   * @minLength 1
   * @maxLength 2000
   */
  brief: string;
  coverMediaId: string;
  opensAt: string;
  /**
   * @minItems 1
   * @maxItems 5
   */
  rounds: AuditionInputRoundsItem[];
}

export interface AuditionJudgingProgress {
  undecidedCount: number;
  shortlistedCount: number;
  eliminatedCount: number;
  inReviewCount: number;
}

export type AuditionPageNextCursor = string | null;

export interface AuditionPage {
  items: AuditionSummary[];
  nextCursor: AuditionPageNextCursor;
}

export interface AuditionQueue {
  undecidedCount: number;
}

export type AuditionRoundPublishedAt = string | null;

export type AuditionRoundSubmissionAnyOf = {
  video: MediaAsset;
  visibility: Visibility;
  feedback: string;
};

export type AuditionRoundSubmission = AuditionRoundSubmissionAnyOf | null;

export interface AuditionRound {
  round: number;
  task: string;
  closesAt: string;
  publishedAt: AuditionRoundPublishedAt;
  submission: AuditionRoundSubmission;
}

export interface AuditionShowcaseInput {
  isShowcased: boolean;
}

export type AuditionStatus = typeof AuditionStatus[keyof typeof AuditionStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AuditionStatus = {
  upcoming: 'upcoming',
  open: 'open',
  judging: 'judging',
  completed: 'completed',
} as const;

export type AuditionSubmissionDecision = 'shortlist' | 'eliminate' | null;

export interface AuditionSubmission {
  id: string;
  entryNumber: number;
  video: MediaAsset;
  decision: AuditionSubmissionDecision;
  feedback: string;
}

export type AuditionSubmissionPageNextCursor = string | null;

export interface AuditionSubmissionPage {
  items: AuditionSubmission[];
  nextCursor: AuditionSubmissionPageNextCursor;
}

export type AuditionSummaryEntryAnyOf = {
  status: AuditionEntryStatus;
  round: number;
  isShowcased: boolean;
};

export type AuditionSummaryEntry = AuditionSummaryEntryAnyOf | null;

export interface AuditionSummary {
  id: string;
  field: Field;
  title: string;
  cover: MediaAsset;
  status: AuditionStatus;
  opensAt: string;
  closesAt: string;
  currentRound: number;
  roundCount: number;
  entrantCount: number;
  visibility: Visibility;
  entry: AuditionSummaryEntry;
}

export interface AuditionVideoInput {
  videoMediaId: string;
}

export interface AuditionWinner {
  submissionId: string;
  user: UserSummary;
  video: MediaAsset;
}

export type BidBidder = UserSummary | null;

export interface Bid {
  id: string;
  amountCents: number;
  bidder: BidBidder;
  createdAt: string;
}

export type BidderEventType = typeof BidderEventType[keyof typeof BidderEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const BidderEventType = {
  bidder: 'bidder',
} as const;

export interface BidderEvent {
  type: BidderEventType;
  channel: string;
  bidId: string;
  bidder: UserSummary;
}

export type BiddingStateCurrentBidCents = number | null;

export interface BiddingState {
  bidCount: number;
  currentBidCents: BiddingStateCurrentBidCents;
  minimumBidCents: number;
  endsAt: string;
  extensionCount: number;
}

export type BidEventType = typeof BidEventType[keyof typeof BidEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const BidEventType = {
  bid: 'bid',
} as const;

export type BidEventCurrentBidCents = number | null;

export interface BidEvent {
  type: BidEventType;
  channel: string;
  bidCount: number;
  currentBidCents: BidEventCurrentBidCents;
  minimumBidCents: number;
  endsAt: string;
  extensionCount: number;
  bidId: string;
  amountCents: number;
  createdAt: string;
}

export interface BidInput {
  id: string;
  /**
   * @minimum 1
   * @maximum 2000000000
   */
  amountCents: number;
}

export type BidPageNextCursor = string | null;

export interface BidPage {
  items: Bid[];
  nextCursor: BidPageNextCursor;
}

export interface CallBatch {
  slotCount: number;
}

export interface CallBatchInput {
  /** @pattern ^[\w+\-/]{1,64}$ */
  timeZone: string;
  firstDate: string;
  lastDate: string;
  /**
   * @minItems 1
   * @maxItems 7
   */
  weekdays: number[];
  /** @pattern ^([01]\d|2[0-3]):[0-5]\d$ */
  startTime: string;
  /**
   * @minimum 1
   * @maximum 40
   */
  slotsPerDay: number;
  /**
   * @minimum 1
   * @maximum 30
   */
  lengthMin: number;
  /**
   * @minimum 2
   * @maximum 60
   */
  gapMin: number;
  priceCents: PriceTier;
}

export type CallBookingFan = UserSummary | null;

export type CallBookingCancelledAt = string | null;

export interface CallBooking {
  id: string;
  startAt: string;
  lengthMin: number;
  priceCents: number;
  status: CallSlotStatus;
  star: UserSummary;
  fan: CallBookingFan;
  namePronunciation: string;
  note: string;
  cancelledAt: CallBookingCancelledAt;
}

export type CallBookingChangedEventType = typeof CallBookingChangedEventType[keyof typeof CallBookingChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CallBookingChangedEventType = {
  call_booking_changed: 'call_booking_changed',
} as const;

export interface CallBookingChangedEvent {
  type: CallBookingChangedEventType;
  channel: string;
  slotId: string;
}

export type CallBookingDetailFan = UserSummary | null;

export type CallBookingDetailCancelledAt = string | null;

export type CallBookingDetailPurchaseId = string | null;

export type CallBookingDetailRefundMethod = 'money' | 'credit' | null;

export type CallBookingDetailRating = CallRating | null;

export interface CallBookingDetail {
  id: string;
  startAt: string;
  lengthMin: number;
  priceCents: number;
  status: CallSlotStatus;
  star: UserSummary;
  fan: CallBookingDetailFan;
  namePronunciation: string;
  note: string;
  cancelledAt: CallBookingDetailCancelledAt;
  excludedTopics: string[];
  purchaseId: CallBookingDetailPurchaseId;
  refundMethod: CallBookingDetailRefundMethod;
  rating: CallBookingDetailRating;
}

export type CallBookingPageNextCursor = string | null;

export interface CallBookingPage {
  items: CallBooking[];
  nextCursor: CallBookingPageNextCursor;
}

export interface CallExtraMinutesInput {
  /**
   * @minimum 1
   * @maximum 5
   */
  extraMinutes: number;
}

export interface CallHost {
  id: string;
  star: UserSummary;
  occupation: string;
  nextStartAt: string;
  minPriceCents: number;
  slotCount: number;
}

export type CallHostPageNextCursor = string | null;

export interface CallHostPage {
  items: CallHost[];
  nextCursor: CallHostPageNextCursor;
}

export interface CallLobbyInput {
  /** @pattern ^[\w/+:-]{1,64}$ */
  timeZone: string;
}

export interface CallNoteInput {
  /**
   * @minLength 0
   * @maxLength 60
   */
  namePronunciation: string;
  /**
   * @minLength 0
   * @maxLength 200
   */
  note: string;
}

export interface CallOffer {
  star: UserSummary;
  slots: OfferedCallSlot[];
  excludedTopics: string[];
  hasAlert: boolean;
}

export interface CallRating {
  /**
   * @minimum 1
   * @maximum 5
   */
  score: number;
  tags: CallRatingTag[];
}

export type CallRatingSummaryAverageScore = number | null;

export interface CallRatingSummary {
  ratingCount: number;
  averageScore: CallRatingSummaryAverageScore;
}

export type CallRatingTag = typeof CallRatingTag[keyof typeof CallRatingTag];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CallRatingTag = {
  warm: 'warm',
  prepared: 'prepared',
  clear_video: 'clear_video',
  connection_problems: 'connection_problems',
} as const;

export type CallRecordOutcome = 'completed' | 'cut_short' | 'star_absent' | 'fan_absent' | 'reported' | 'ended_by_staff' | 'cancelled' | null;

export type CallRecordPhotoAllOfAnyOf = { [key: string]: unknown };

export type CallRecordPhotoAllOf = CallRecordPhotoAllOfAnyOf | null;

export type CallRecordPhoto = MediaAsset & CallRecordPhotoAllOf;

export interface CallRecord {
  outcome: CallRecordOutcome;
  connectedSeconds: number;
  lengthSeconds: number;
  isRefunded: boolean;
  photo: CallRecordPhoto;
  isPhotoPending: boolean;
}

export interface CallSettings {
  excludedTopics: string[];
  isPaused: boolean;
}

export interface CallSettingsInput {
  /** @maxItems 10 */
  excludedTopics: string[];
  isPaused: boolean;
}

export type CallSlotStatus = typeof CallSlotStatus[keyof typeof CallSlotStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CallSlotStatus = {
  open: 'open',
  booked: 'booked',
  done: 'done',
  missed: 'missed',
  refunded: 'refunded',
  cancelled: 'cancelled',
} as const;

export interface CartInput {
  /** @maxItems 20 */
  itemIds: string[];
  orderId?: string;
}

export interface CartQuote {
  items: MarketItem[];
  deliveryFeeCents: number;
}

export type CaseDecisionRule = DecisionRule | null;

export type CaseDecisionSanction = SanctionKind | null;

export type CaseDecisionSanctionEndsAt = string | null;

export type CaseDecisionStaff = UserSummary | null;

export interface CaseDecision {
  outcome: DecisionOutcome;
  rule: CaseDecisionRule;
  note: string;
  sanction: CaseDecisionSanction;
  sanctionEndsAt: CaseDecisionSanctionEndsAt;
  staff: CaseDecisionStaff;
  createdAt: string;
}

export interface CaseDecisionInput {
  outcome: DecisionOutcome;
  rule?: DecisionRule;
  sanction?: SanctionInput;
  /**
   * @minLength 0
   * @maxLength 300
   */
  note?: string;
}

export type CaseDecisionResultNextCaseId = string | null;

export interface CaseDecisionResult {
  undoExpiresAt: string;
  nextCaseId: CaseDecisionResultNextCaseId;
}

export type CaseDetailStatus = typeof CaseDetailStatus[keyof typeof CaseDetailStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CaseDetailStatus = {
  open: 'open',
  decided: 'decided',
  closed: 'closed',
} as const;

export type CaseDetailGroupName = string | null;

export type CaseDetailCategory = ReportCategory | null;

export type CaseDetailPreviewUrl = string | null;

export type CaseDetailClaimedBy = UserSummary | null;

export type CaseDetailCurrentText = string | null;

export type CaseDetailVisibility = Visibility | null;

export type CaseDetailCategoryCountsItem = {
  category: ReportCategory;
  reportCount: number;
};

export type CaseDetailCoordinationSignalsItem = typeof CaseDetailCoordinationSignalsItem[keyof typeof CaseDetailCoordinationSignalsItem];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CaseDetailCoordinationSignalsItem = {
  new_accounts: 'new_accounts',
  rival_group: 'rival_group',
  one_minute: 'one_minute',
} as const;

export type CaseDetailAppealAnyOf = {
  statement: string;
  decision: CaseDecision;
};

export type CaseDetailAppeal = CaseDetailAppealAnyOf | null;

export type CaseDetailDecision = CaseDecision | null;

export interface CaseDetail {
  id: string;
  number: number;
  queue: ReviewQueueName;
  source: CaseSource;
  status: CaseDetailStatus;
  targetType: CaseTargetType;
  targetId: string;
  groupName: CaseDetailGroupName;
  severity: CaseSeverity;
  category: CaseDetailCategory;
  reportCount: number;
  isAutoHidden: boolean;
  isQuarantined: boolean;
  previewUrl: CaseDetailPreviewUrl;
  claimedBy: CaseDetailClaimedBy;
  createdAt: string;
  dueAt: string;
  text: string;
  currentText: CaseDetailCurrentText;
  media: MediaAsset[];
  visibility: CaseDetailVisibility;
  surroundingMessages: CaseMessage[];
  signals: CaseSignals;
  reports: CaseReport[];
  categoryCounts: CaseDetailCategoryCountsItem[];
  coordinationSignals: CaseDetailCoordinationSignalsItem[];
  author: UserModerationHistory;
  appeal: CaseDetailAppeal;
  decision: CaseDetailDecision;
  isEligibleReviewer: boolean;
}

export interface CaseMessage {
  id: string;
  author: UserSummary;
  text: string;
  createdAt: string;
  isEarlier: boolean;
}

export type CasePageNextCursor = string | null;

export interface CasePage {
  items: CaseSummary[];
  nextCursor: CasePageNextCursor;
}

export type CaseReportEditedText = string | null;

export interface CaseReport {
  id: string;
  reporter: UserSummary;
  category: ReportCategory;
  note: string;
  editedText: CaseReportEditedText;
  upheldCount: number;
  dismissedCount: number;
  createdAt: string;
}

export type CaseSeverity = typeof CaseSeverity[keyof typeof CaseSeverity];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CaseSeverity = {
  urgent: 'urgent',
  high: 'high',
  normal: 'normal',
} as const;

export type CaseSignalsNudityScore = number | null;

export type CaseSignalsAbuseScore = number | null;

export interface CaseSignals {
  nudityScore: CaseSignalsNudityScore;
  abuseScore: CaseSignalsAbuseScore;
  hasRuleMatch: boolean;
  mentionsSelfHarm: boolean;
  hasFlaggedImageText: boolean;
}

export type CaseSource = typeof CaseSource[keyof typeof CaseSource];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CaseSource = {
  report: 'report',
  held_text: 'held_text',
  automated_check: 'automated_check',
  appeal: 'appeal',
  staff: 'staff',
} as const;

export type CaseSummaryStatus = typeof CaseSummaryStatus[keyof typeof CaseSummaryStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CaseSummaryStatus = {
  open: 'open',
  decided: 'decided',
  closed: 'closed',
} as const;

export type CaseSummaryGroupName = string | null;

export type CaseSummaryCategory = ReportCategory | null;

export type CaseSummaryPreviewUrl = string | null;

export type CaseSummaryClaimedBy = UserSummary | null;

export interface CaseSummary {
  id: string;
  number: number;
  queue: ReviewQueueName;
  source: CaseSource;
  status: CaseSummaryStatus;
  targetType: CaseTargetType;
  targetId: string;
  groupName: CaseSummaryGroupName;
  severity: CaseSeverity;
  category: CaseSummaryCategory;
  reportCount: number;
  isAutoHidden: boolean;
  isQuarantined: boolean;
  previewUrl: CaseSummaryPreviewUrl;
  claimedBy: CaseSummaryClaimedBy;
  createdAt: string;
  dueAt: string;
}

export type CaseTargetType = typeof CaseTargetType[keyof typeof CaseTargetType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CaseTargetType = {
  activity: 'activity',
  paid_post: 'paid_post',
  profile: 'profile',
  call: 'call',
  group_message: 'group_message',
  group_entry: 'group_entry',
  quiz: 'quiz',
  learning_session: 'learning_session',
  session_question: 'session_question',
  meetup: 'meetup',
  greeting: 'greeting',
  qa_message: 'qa_message',
  market_item: 'market_item',
  auction: 'auction',
  souvenir: 'souvenir',
  audition: 'audition',
  audition_entry: 'audition_entry',
  ad: 'ad',
  upload: 'upload',
} as const;

export interface Certificate {
  id: string;
  code: string;
  verificationUrl: string;
  issuedAt: string;
  sessionId: string;
  title: string;
  field: Field;
  learner: UserSummary;
  star: UserSummary;
  startAt: string;
  durationMin: number;
  attendedSeconds: number;
}

export type CertificatePageNextCursor = string | null;

export interface CertificatePage {
  items: Certificate[];
  nextCursor: CertificatePageNextCursor;
}

export type ChannelDeniedEventType = typeof ChannelDeniedEventType[keyof typeof ChannelDeniedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChannelDeniedEventType = {
  channel_denied: 'channel_denied',
} as const;

export type ChannelDeniedEventCode = typeof ChannelDeniedEventCode[keyof typeof ChannelDeniedEventCode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChannelDeniedEventCode = {
  forbidden: 'forbidden',
  channel_limit: 'channel_limit',
} as const;

export interface ChannelDeniedEvent {
  type: ChannelDeniedEventType;
  channel: string;
  code: ChannelDeniedEventCode;
}

export interface CheckIn {
  attendee: UserSummary;
  checkedInAt: string;
}

export interface CheckInCounts {
  checkedInCount: number;
  ticketCount: number;
}

export interface CheckInInput {
  /**
   * @minLength 1
   * @maxLength 200
   */
  code: string;
}

export type CommandResultEventType = typeof CommandResultEventType[keyof typeof CommandResultEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CommandResultEventType = {
  command_result: 'command_result',
} as const;

export type CommandResultEventErrorDetails = {[key: string]: unknown};

export type CommandResultEventError = {
  status: number;
  code: string;
  message: string;
  details?: CommandResultEventErrorDetails;
};

export interface CommandResultEvent {
  type: CommandResultEventType;
  requestId: number;
  result?: unknown;
  error?: CommandResultEventError;
}

export type ContentType = typeof ContentType[keyof typeof ContentType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ContentType = {
  activity: 'activity',
  paid_post: 'paid_post',
  profile: 'profile',
  call: 'call',
  group_message: 'group_message',
  group_entry: 'group_entry',
  quiz: 'quiz',
  learning_session: 'learning_session',
  session_question: 'session_question',
  meetup: 'meetup',
  greeting: 'greeting',
  qa_message: 'qa_message',
  market_item: 'market_item',
  auction: 'auction',
  souvenir: 'souvenir',
  audition: 'audition',
  audition_entry: 'audition_entry',
  ad: 'ad',
} as const;

export type ContentWithdrawnEventType = typeof ContentWithdrawnEventType[keyof typeof ContentWithdrawnEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ContentWithdrawnEventType = {
  content_withdrawn: 'content_withdrawn',
} as const;

export interface ContentWithdrawnEvent {
  type: ContentWithdrawnEventType;
  channel: string;
  targetId: string;
}

export interface Country {
  code: string;
  name: string;
}

export interface Credit {
  id: string;
  amountCents: number;
  sourcePurchaseId: string;
  createdAt: string;
}

export type DecisionOutcome = typeof DecisionOutcome[keyof typeof DecisionOutcome];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DecisionOutcome = {
  approved: 'approved',
  removed: 'removed',
} as const;

export type DecisionRule = typeof DecisionRule[keyof typeof DecisionRule];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DecisionRule = {
  harassment: 'harassment',
  sexual: 'sexual',
  violence: 'violence',
  child_safety: 'child_safety',
  privacy: 'privacy',
  scam: 'scam',
  impersonation: 'impersonation',
  other: 'other',
} as const;

export interface DeletionImpact {
  openPurchaseCount: number;
  shippedPurchaseCount: number;
  openSaleCount: number;
  creditCount: number;
}

export type EarningReversedAt = string | null;

export interface Earning {
  id: string;
  source: ProductKind;
  title: string;
  grossCents: number;
  feeCents: number;
  commissionCents: number;
  netCents: number;
  createdAt: string;
  reversedAt: EarningReversedAt;
}

export type EarningPageNextCursor = string | null;

export interface EarningPage {
  items: Earning[];
  nextCursor: EarningPageNextCursor;
}

export interface EarningsBucket {
  date: string;
  netCents: number;
}

export type EarningsPeriod = typeof EarningsPeriod[keyof typeof EarningsPeriod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const EarningsPeriod = {
  week: 'week',
  month: 'month',
  year: 'year',
} as const;

export interface EarningsSource {
  source: ProductKind;
  netCents: number;
  saleCount: number;
}

export interface EarningsSummary {
  grossCents: number;
  feeCents: number;
  commissionCents: number;
  netCents: number;
  previousNetCents: number;
  firstDate: string;
  lastDate: string;
  buckets: EarningsBucket[];
  sources: EarningsSource[];
}

export type EntitlementAnyOf = {
  id: string;
  kind: ProductKind;
  refId: string;
  storeTxId: string;
  createdAt: string;
};

export type Entitlement = EntitlementAnyOf | null;

export type ErrorBodyDetails = {[key: string]: unknown};

export interface ErrorBody {
  code: string;
  message: string;
  details?: ErrorBodyDetails;
}

export type EventParticipantRole = typeof EventParticipantRole[keyof typeof EventParticipantRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const EventParticipantRole = {
  publisher: 'publisher',
  viewer: 'viewer',
} as const;

export type EventParticipantPublishRequestedAt = string | null;

export interface EventParticipant {
  user: UserSummary;
  role: EventParticipantRole;
  isConnected: boolean;
  isMutedByHost: boolean;
  publishRequestedAt: EventParticipantPublishRequestedAt;
}

export interface EventRoster {
  participants: EventParticipant[];
  remainingRequiredSeconds: number;
}

export type FanGroupName = string | null;

export type FanGroupMutedUntil = string | null;

export type FanGroupLastMessageAnyOf = {
  sender: UserSummary;
  text: string;
};

export type FanGroupLastMessage = FanGroupLastMessageAnyOf | null;

export interface FanGroup {
  id: string;
  name: FanGroupName;
  star: UserSummary;
  memberCount: number;
  slowModeSeconds: number;
  isRaidModeOn: boolean;
  role: GroupRole;
  mutedUntil: FanGroupMutedUntil;
  isHeldByRaidMode: boolean;
  unreadCount: number;
  lastMessage: FanGroupLastMessage;
}

export type FanGroupChangedEventType = typeof FanGroupChangedEventType[keyof typeof FanGroupChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FanGroupChangedEventType = {
  group_changed: 'group_changed',
} as const;

export interface FanGroupChangedEvent {
  type: FanGroupChangedEventType;
  channel: string;
  groupId: string;
}

export type FanGroupPageNextCursor = string | null;

export interface FanGroupPage {
  items: FanGroup[];
  nextCursor: FanGroupPageNextCursor;
}

export interface FanGroupRecord {
  winCount: number;
  drawCount: number;
  lossCount: number;
}

export interface FanGroupSettingsInput {
  /**
   * @minLength 2
   * @maxLength 40
   */
  name?: string;
  /**
   * @minimum 0
   * @maximum 300
   */
  slowModeSeconds?: number;
  isRaidModeOn?: boolean;
}

export type FanGroupSummaryName = string | null;

export interface FanGroupSummary {
  id: string;
  name: FanGroupSummaryName;
  star: UserSummary;
}

export type FeedItem = Activity | PaidPost;

export type FeedPageNextCursor = string | null;

export interface FeedPage {
  items: FeedItem[];
  nextCursor: FeedPageNextCursor;
}

export type Field = typeof Field[keyof typeof Field];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Field = {
  music: 'music',
  sports: 'sports',
  acting: 'acting',
  cooking: 'cooking',
  other: 'other',
} as const;

export type GreetingChangedEventType = typeof GreetingChangedEventType[keyof typeof GreetingChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GreetingChangedEventType = {
  greeting_changed: 'greeting_changed',
} as const;

export interface GreetingChangedEvent {
  type: GreetingChangedEventType;
  channel: string;
  orderId: string;
}

export type GreetingDeclineReason = typeof GreetingDeclineReason[keyof typeof GreetingDeclineReason];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GreetingDeclineReason = {
  no_time: 'no_time',
  unsuitable: 'unsuitable',
  unclear: 'unclear',
} as const;

export interface GreetingDraftInput {
  starId: string;
  /**
   * @minLength 1
   * @maxLength 40
   */
  recipient: string;
  occasion: GreetingOccasion;
  occasionDate: string;
  /** @pattern ^[\w+\-/]{1,64}$ */
  timeZone: string;
  /**
   * @minLength 1
   * @maxLength 250
   */
  note: string;
}

export type GreetingOccasion = typeof GreetingOccasion[keyof typeof GreetingOccasion];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GreetingOccasion = {
  birthday: 'birthday',
  anniversary: 'anniversary',
  congratulations: 'congratulations',
  other: 'other',
} as const;

export type GreetingOfferPriceCents = number | null;

export interface GreetingOffer {
  star: UserSummary;
  priceCents: GreetingOfferPriceCents;
  isFull: boolean;
}

export type GreetingOrderRequestAnyOf = {
  recipient: string;
  note: string;
};

export type GreetingOrderRequest = GreetingOrderRequestAnyOf | null;

export type GreetingOrderVideo = MediaAsset | null;

export type GreetingOrderVideoVisibility = Visibility | null;

export type GreetingOrderDeclineReason = GreetingDeclineReason | null;

export type GreetingOrderPurchaseId = string | null;

export type GreetingOrderClosedAt = string | null;

export interface GreetingOrder {
  id: string;
  star: UserSummary;
  fan: UserSummary;
  status: GreetingStatus;
  occasion: GreetingOccasion;
  occasionDate: string;
  request: GreetingOrderRequest;
  video: GreetingOrderVideo;
  videoVisibility: GreetingOrderVideoVisibility;
  declineReason: GreetingOrderDeclineReason;
  purchaseId: GreetingOrderPurchaseId;
  dueAt: string;
  closedAt: GreetingOrderClosedAt;
  createdAt: string;
}

export type GreetingOrderPageNextCursor = string | null;

export interface GreetingOrderPage {
  items: GreetingOrder[];
  nextCursor: GreetingOrderPageNextCursor;
}

export type GreetingQueueSummaryNextDueAt = string | null;

export interface GreetingQueueSummary {
  waitingCount: number;
  nextDueAt: GreetingQueueSummaryNextDueAt;
}

/**
 * @minimum 1
 * @maximum 500
 */
export type GreetingSettingsMaxOpenOrders = number | null;

export interface GreetingSettings {
  isEnabled: boolean;
  priceCents: PriceTier;
  /**
   * @minimum 1
   * @maximum 500
   */
  maxOpenOrders: GreetingSettingsMaxOpenOrders;
}

export type GreetingStatus = typeof GreetingStatus[keyof typeof GreetingStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GreetingStatus = {
  draft: 'draft',
  paid: 'paid',
  delivered: 'delivered',
  declined: 'declined',
  overdue: 'overdue',
  refunded: 'refunded',
} as const;

export type GroupActivityWinnerGroupId = string | null;

export type GroupActivityVotedGroupId = string | null;

export type GroupActivityVoteEligibility = typeof GroupActivityVoteEligibility[keyof typeof GroupActivityVoteEligibility];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupActivityVoteEligibility = {
  eligible: 'eligible',
  not_member: 'not_member',
  account_too_new: 'account_too_new',
} as const;

export interface GroupActivity {
  id: string;
  type: GroupActivityType;
  title: string;
  description: string;
  status: GroupActivityStatus;
  startAt: string;
  endAt: string;
  sideA: GroupActivitySide;
  sideB: GroupActivitySide;
  winnerGroupId: GroupActivityWinnerGroupId;
  votedGroupId: GroupActivityVotedGroupId;
  voteEligibility: GroupActivityVoteEligibility;
}

export type GroupActivityChangedEventType = typeof GroupActivityChangedEventType[keyof typeof GroupActivityChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupActivityChangedEventType = {
  group_activity_changed: 'group_activity_changed',
} as const;

export interface GroupActivityChangedEvent {
  type: GroupActivityChangedEventType;
  channel: string;
}

export interface GroupActivityInput {
  type: GroupActivityType;
  /**
   * @minLength 1
   * @maxLength 80
   */
  title: string;
  /**
   * @minLength 0
   * @maxLength 500
   */
  description: string;
  groupAId: string;
  groupBId: string;
  /**
   * @minLength 0
   * @maxLength 24
   */
  stanceA: string;
  /**
   * @minLength 0
   * @maxLength 24
   */
  stanceB: string;
  startAt: string;
  endAt: string;
}

export type GroupActivityPageNextCursor = string | null;

export interface GroupActivityPage {
  items: GroupActivity[];
  nextCursor: GroupActivityPageNextCursor;
}

export interface GroupActivitySide {
  group: FanGroupSummary;
  stance: string;
  voteCount: number;
  viewerRole: GroupRole;
}

export type GroupActivityStatus = typeof GroupActivityStatus[keyof typeof GroupActivityStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupActivityStatus = {
  scheduled: 'scheduled',
  live: 'live',
  ended: 'ended',
  cancelled: 'cancelled',
} as const;

export type GroupActivityType = typeof GroupActivityType[keyof typeof GroupActivityType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupActivityType = {
  debate: 'debate',
  competition: 'competition',
} as const;

export interface GroupEntry {
  id: string;
  groupId: string;
  author: UserSummary;
  text: string;
  media: MediaAsset[];
  likeCount: number;
  isLiked: boolean;
  visibility: Visibility;
  createdAt: string;
}

export type GroupEntryChangedEventType = typeof GroupEntryChangedEventType[keyof typeof GroupEntryChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupEntryChangedEventType = {
  group_entry_changed: 'group_entry_changed',
} as const;

export interface GroupEntryChangedEvent {
  type: GroupEntryChangedEventType;
  channel: string;
  entryId: string;
  isVisible: boolean;
}

export interface GroupEntryInput {
  groupId: string;
  /**
   * @minLength 1
   * @maxLength 1000
   */
  text: string;
  /**
   * @minItems 0
   * @maxItems 1
   */
  mediaIds: string[];
  sendAnyway?: boolean;
}

export interface GroupEntryLikeInput {
  isLiked: boolean;
}

export type GroupEntryPageNextCursor = string | null;

export interface GroupEntryPage {
  items: GroupEntry[];
  nextCursor: GroupEntryPageNextCursor;
}

export type GroupMessageReplyToId = string | null;

export type GroupMessageQuoteAnyOf = {
  sender: UserSummary;
  text: string;
};

export type GroupMessageQuote = GroupMessageQuoteAnyOf | null;

export interface GroupMessage {
  id: string;
  sender: UserSummary;
  text: string;
  replyToId: GroupMessageReplyToId;
  quote: GroupMessageQuote;
  reactionCounts: GroupReactionCount[];
  ownReactions: GroupReaction[];
  visibility: Visibility;
  createdAt: string;
}

export type GroupMessageEventType = typeof GroupMessageEventType[keyof typeof GroupMessageEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupMessageEventType = {
  message: 'message',
} as const;

export interface GroupMessageEvent {
  type: GroupMessageEventType;
  channel: string;
  message: GroupMessage;
}

export interface GroupMessageInput {
  /**
   * @minLength 1
   * @maxLength 1000
   */
  text: string;
  replyToId?: string;
  sendAnyway?: boolean;
}

export type GroupMessagePageNextCursor = string | null;

export interface GroupMessagePage {
  items: GroupMessage[];
  nextCursor: GroupMessagePageNextCursor;
}

export type GroupMessageRestoredEventType = typeof GroupMessageRestoredEventType[keyof typeof GroupMessageRestoredEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupMessageRestoredEventType = {
  group_message_restored: 'group_message_restored',
} as const;

export interface GroupMessageRestoredEvent {
  type: GroupMessageRestoredEventType;
  channel: string;
  messageId: string;
}

export type GroupMessageWithdrawnEventType = typeof GroupMessageWithdrawnEventType[keyof typeof GroupMessageWithdrawnEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupMessageWithdrawnEventType = {
  group_message_withdrawn: 'group_message_withdrawn',
} as const;

export interface GroupMessageWithdrawnEvent {
  type: GroupMessageWithdrawnEventType;
  channel: string;
  messageId: string;
}

export interface GroupMute {
  id: string;
  user: UserSummary;
  mutedUntil: string;
}

export interface GroupMuteInput {
  /**
   * @minimum 1
   * @maximum 43200
   */
  durationMinutes: number;
}

export type GroupMutePageNextCursor = string | null;

export interface GroupMutePage {
  items: GroupMute[];
  nextCursor: GroupMutePageNextCursor;
}

export type GroupReaction = typeof GroupReaction[keyof typeof GroupReaction];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupReaction = {
  heart: 'heart',
  fire: 'fire',
  laugh: 'laugh',
  star: 'star',
  party: 'party',
} as const;

export interface GroupReactionCount {
  reaction: GroupReaction;
  count: number;
}

export interface GroupReactionInput {
  reaction: GroupReaction;
  isSelected: boolean;
}

export type GroupReactionsEventType = typeof GroupReactionsEventType[keyof typeof GroupReactionsEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupReactionsEventType = {
  group_reactions: 'group_reactions',
} as const;

export interface GroupReactionsEvent {
  type: GroupReactionsEventType;
  channel: string;
  messageId: string;
  reactionCounts: GroupReactionCount[];
}

export type GroupRole = typeof GroupRole[keyof typeof GroupRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupRole = {
  visitor: 'visitor',
  member: 'member',
  star: 'star',
  staff: 'staff',
} as const;

export interface GroupVoteInput {
  groupId: string;
}

export type GroupVotesEventType = typeof GroupVotesEventType[keyof typeof GroupVotesEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GroupVotesEventType = {
  group_votes: 'group_votes',
} as const;

export interface GroupVotesEvent {
  type: GroupVotesEventType;
  channel: string;
  votesA: number;
  votesB: number;
}

export type HealthStatus = typeof HealthStatus[keyof typeof HealthStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const HealthStatus = {
  ok: 'ok',
} as const;

export interface Health {
  status: HealthStatus;
}

export type HostedEventMode = typeof HostedEventMode[keyof typeof HostedEventMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const HostedEventMode = {
  online: 'online',
  offline: 'offline',
} as const;

export type HostedEventCover = MediaAsset | null;

export type HostedEventVenue = Venue | null;

export type HostedEventStatus = typeof HostedEventStatus[keyof typeof HostedEventStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const HostedEventStatus = {
  scheduled: 'scheduled',
  live: 'live',
  ended: 'ended',
  cancelled: 'cancelled',
} as const;

export type HostedEventCancellationCause = 'host' | 'staff' | 'not_started' | 'too_short' | null;

export type HostedEventRoomOpensAt = string | null;

export interface HostedEvent {
  id: string;
  kind: HostedEventKind;
  mode: HostedEventMode;
  star: UserSummary;
  field: Field;
  occupation: string;
  title: string;
  description: string;
  cover: HostedEventCover;
  venue: HostedEventVenue;
  visibility: Visibility;
  status: HostedEventStatus;
  cancellationCause: HostedEventCancellationCause;
  startAt: string;
  endAt: string;
  roomOpensAt: HostedEventRoomOpensAt;
  durationMin: number;
  priceCents: number;
  capacity: number;
  availableCount: number;
  hasSeat: boolean;
}

export type HostedEventChangedEventType = typeof HostedEventChangedEventType[keyof typeof HostedEventChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const HostedEventChangedEventType = {
  hosted_event_changed: 'hosted_event_changed',
} as const;

export interface HostedEventChangedEvent {
  type: HostedEventChangedEventType;
  channel: string;
  eventId: string;
}

export type HostedEventKind = typeof HostedEventKind[keyof typeof HostedEventKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const HostedEventKind = {
  session: 'session',
  meetup: 'meetup',
} as const;

export type HostedEventPageNextCursor = string | null;

export interface HostedEventPage {
  items: HostedEvent[];
  nextCursor: HostedEventPageNextCursor;
}

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export type InboxNotificationParams = {[key: string]: string | number};

export type InboxNotificationActorAllOfAnyOf = { [key: string]: unknown };

export type InboxNotificationActorAllOf = InboxNotificationActorAllOfAnyOf | null;

export type InboxNotificationActor = UserSummary & InboxNotificationActorAllOf;

export type InboxNotificationReadAt = string | null;

export interface InboxNotification {
  id: string;
  type: string;
  category: NotificationCategory;
  params: InboxNotificationParams;
  path: string;
  actor: InboxNotificationActor;
  isReminder: boolean;
  deliverAt: string;
  readAt: InboxNotificationReadAt;
}

export type JoinedEventType = typeof JoinedEventType[keyof typeof JoinedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const JoinedEventType = {
  joined: 'joined',
} as const;

export interface JoinedEvent {
  type: JoinedEventType;
  channel: string;
}

export type Language = typeof Language[keyof typeof Language];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Language = {
  en: 'en',
  es: 'es',
} as const;

export interface LeaderboardEntry {
  user: UserSummary;
  rank: number;
  points: number;
  id: string;
  correctCount: number;
  answeredCount: number;
}

export type LeaderboardPageNextCursor = string | null;

export interface LeaderboardPage {
  items: LeaderboardEntry[];
  nextCursor: LeaderboardPageNextCursor;
}

export type LearningSessionMode = typeof LearningSessionMode[keyof typeof LearningSessionMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LearningSessionMode = {
  online: 'online',
  offline: 'offline',
} as const;

export type LearningSessionCover = MediaAsset | null;

export type LearningSessionVenue = Venue | null;

export type LearningSessionStatus = typeof LearningSessionStatus[keyof typeof LearningSessionStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LearningSessionStatus = {
  scheduled: 'scheduled',
  live: 'live',
  ended: 'ended',
  cancelled: 'cancelled',
} as const;

export type LearningSessionCancellationCause = 'host' | 'staff' | 'not_started' | 'too_short' | null;

export type LearningSessionRoomOpensAt = string | null;

export type LearningSessionSeatAnyOfAttendedSeconds = number | null;

export type LearningSessionSeatAnyOfCertificateId = string | null;

export type LearningSessionSeatAnyOf = {
  hasPublishRequest: boolean;
  attendedSeconds: LearningSessionSeatAnyOfAttendedSeconds;
  certificateId: LearningSessionSeatAnyOfCertificateId;
};

export type LearningSessionSeat = LearningSessionSeatAnyOf | null;

export interface LearningSession {
  id: string;
  kind: HostedEventKind;
  mode: LearningSessionMode;
  star: UserSummary;
  field: Field;
  occupation: string;
  title: string;
  description: string;
  cover: LearningSessionCover;
  venue: LearningSessionVenue;
  visibility: Visibility;
  status: LearningSessionStatus;
  cancellationCause: LearningSessionCancellationCause;
  startAt: string;
  endAt: string;
  roomOpensAt: LearningSessionRoomOpensAt;
  durationMin: number;
  priceCents: number;
  capacity: number;
  availableCount: number;
  hasSeat: boolean;
  objectives: string[];
  requiredSeconds: number;
  taughtCount: number;
  seat: LearningSessionSeat;
}

export type LearningSessionInputCoverMediaId = string | null;

export interface LearningSessionInput {
  /**
   * @minLength 1
   * @maxLength 80
   */
  title: string;
  /**
   * @minLength 0
   * @maxLength 1000
   */
  description: string;
  coverMediaId: LearningSessionInputCoverMediaId;
  /**
   * @minimum 15
   * @maximum 240
   */
  durationMin: number;
  sendAnyway?: boolean;
  /** @maxItems 6 */
  objectives: string[];
  startAt: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  capacity: number;
  priceCents: PriceTier;
}

export type LegalPageSectionsItem = {
  heading: string;
  text: string;
};

export interface LegalPage {
  title: string;
  introduction: string;
  sections: LegalPageSectionsItem[];
  contactEmail: string;
}

export type LegalPageName = typeof LegalPageName[keyof typeof LegalPageName];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LegalPageName = {
  rules: 'rules',
  terms: 'terms',
  privacy: 'privacy',
  'child-safety': 'child-safety',
  contact: 'contact',
} as const;

export type LiveCallSide = typeof LiveCallSide[keyof typeof LiveCallSide];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LiveCallSide = {
  fan: 'fan',
  star: 'star',
} as const;

export type LiveCallStatus = typeof LiveCallStatus[keyof typeof LiveCallStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LiveCallStatus = {
  waiting: 'waiting',
  running: 'running',
  paused: 'paused',
  interrupted: 'interrupted',
  over: 'over',
} as const;

export type LiveCallPartnerStatus = typeof LiveCallPartnerStatus[keyof typeof LiveCallPartnerStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LiveCallPartnerStatus = {
  absent: 'absent',
  connected: 'connected',
  in_other_call: 'in_other_call',
} as const;

export type LiveCallEndsAt = string | null;

export type LiveCallTopicPromptAt = string | null;

export type LiveCallPhotoStatus = typeof LiveCallPhotoStatus[keyof typeof LiveCallPhotoStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LiveCallPhotoStatus = {
  none: 'none',
  requested: 'requested',
  countdown: 'countdown',
  taken: 'taken',
  failed: 'failed',
} as const;

export type LiveCallPhotoDueAt = string | null;

export type LiveCallPhoto = {
  status: LiveCallPhotoStatus;
  isOwnRequest: boolean;
  dueAt: LiveCallPhotoDueAt;
};

export type LiveCallNextCallAnyOf = {
  slotId: string;
  startAt: string;
  fan: UserSummary;
};

export type LiveCallNextCall = LiveCallNextCallAnyOf | null;

export interface LiveCall {
  slotId: string;
  side: LiveCallSide;
  status: LiveCallStatus;
  partner: UserSummary;
  partnerStatus: LiveCallPartnerStatus;
  lobbyOpensAt: string;
  startAt: string;
  absenceDeadline: string;
  lengthMs: number;
  remainingMs: number;
  endsAt: LiveCallEndsAt;
  namePronunciation: string;
  note: string;
  excludedTopics: string[];
  extraMinutes: number;
  canAddMinute: boolean;
  topicPromptAt: LiveCallTopicPromptAt;
  photo: LiveCallPhoto;
  nextCall: LiveCallNextCall;
}

export type LiveCallChangedEventType = typeof LiveCallChangedEventType[keyof typeof LiveCallChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LiveCallChangedEventType = {
  live_call_changed: 'live_call_changed',
} as const;

export interface LiveCallChangedEvent {
  type: LiveCallChangedEventType;
  channel: string;
  slotId: string;
}

export type LiveRoomKind = typeof LiveRoomKind[keyof typeof LiveRoomKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LiveRoomKind = {
  call: 'call',
  session: 'session',
  meetup: 'meetup',
} as const;

export interface LiveRoom {
  id: string;
  kind: LiveRoomKind;
  startsAt: string;
  connectedCount: number;
  publishers: UserSummary[];
}

export type LiveRoomPageNextCursor = string | null;

export interface LiveRoomPage {
  items: LiveRoom[];
  nextCursor: LiveRoomPageNextCursor;
}

export interface MarketItem {
  id: string;
  star: UserSummary;
  title: string;
  description: string;
  media: MediaAsset[];
  visibility: Visibility;
  createdAt: string;
  priceCents: number;
  stock: number;
  availableCount: number;
  isWithdrawn: boolean;
}

export interface MarketItemInput {
  /**
   * @minLength 1
   * @maxLength 60
   */
  title: string;
  /**
   * @minLength 0
   * @maxLength 2000
   */
  description: string;
  /**
   * @minItems 1
   * @maxItems 10
   */
  mediaIds: string[];
  /**
   * @minimum 100
   * @maximum 5000000
   */
  priceCents: number;
  /**
   * @minimum 0
   * @maximum 100000
   */
  initialStock: number;
}

export type MarketItemPageNextCursor = string | null;

export interface MarketItemPage {
  items: MarketItem[];
  nextCursor: MarketItemPageNextCursor;
}

export type MarketOrderInputLinesItem = {
  itemId: string;
  /**
   * @minimum 1
   * @maximum 10
   */
  quantity: number;
};

export interface MarketOrderInput {
  addressId: string;
  replacesOrderId?: string;
  /**
   * @minItems 1
   * @maxItems 20
   */
  lines: MarketOrderInputLinesItem[];
}

export type MarketSort = typeof MarketSort[keyof typeof MarketSort];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MarketSort = {
  newest: 'newest',
  price_low: 'price_low',
  price_high: 'price_high',
} as const;

export interface MarketStockInput {
  /**
   * @minimum 0
   * @maximum 100000
   */
  stock: number;
  /**
   * @minimum 0
   * @maximum 100000
   */
  expectedStock: number;
}

export interface MarketWithdrawalInput {
  isWithdrawn: boolean;
}

export type MediaAssetKind = typeof MediaAssetKind[keyof typeof MediaAssetKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MediaAssetKind = {
  image: 'image',
  video: 'video',
} as const;

export type MediaAssetStatus = typeof MediaAssetStatus[keyof typeof MediaAssetStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MediaAssetStatus = {
  processing: 'processing',
  pending_review: 'pending_review',
  approved: 'approved',
  rejected: 'rejected',
} as const;

export type MediaAssetDurationMs = number | null;

export type MediaAssetBlurhash = string | null;

export type MediaAssetRejectionReason = string | null;

export interface MediaAsset {
  id: string;
  kind: MediaAssetKind;
  status: MediaAssetStatus;
  url: string;
  mediumUrl: string;
  smallUrl: string;
  blurredUrl: string;
  width: number;
  height: number;
  durationMs: MediaAssetDurationMs;
  blurhash: MediaAssetBlurhash;
  rejectionReason: MediaAssetRejectionReason;
}

export type MediaPurpose = typeof MediaPurpose[keyof typeof MediaPurpose];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MediaPurpose = {
  activity: 'activity',
  paid_post: 'paid_post',
  avatar: 'avatar',
  proof: 'proof',
  cover: 'cover',
  greeting: 'greeting',
  call_photo: 'call_photo',
  call_evidence: 'call_evidence',
  shop_item: 'shop_item',
  souvenir: 'souvenir',
  audition: 'audition',
  group_entry: 'group_entry',
  ad: 'ad',
} as const;

export type MeetupMode = typeof MeetupMode[keyof typeof MeetupMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeetupMode = {
  online: 'online',
  offline: 'offline',
} as const;

export type MeetupCover = MediaAsset | null;

export type MeetupVenue = Venue | null;

export type MeetupStatus = typeof MeetupStatus[keyof typeof MeetupStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeetupStatus = {
  scheduled: 'scheduled',
  live: 'live',
  ended: 'ended',
  cancelled: 'cancelled',
} as const;

export type MeetupCancellationCause = 'host' | 'staff' | 'not_started' | 'too_short' | null;

export type MeetupRoomOpensAt = string | null;

export type MeetupTicket = Ticket | null;

export interface Meetup {
  id: string;
  kind: HostedEventKind;
  mode: MeetupMode;
  star: UserSummary;
  field: Field;
  occupation: string;
  title: string;
  description: string;
  cover: MeetupCover;
  venue: MeetupVenue;
  visibility: Visibility;
  status: MeetupStatus;
  cancellationCause: MeetupCancellationCause;
  startAt: string;
  endAt: string;
  roomOpensAt: MeetupRoomOpensAt;
  durationMin: number;
  priceCents: number;
  capacity: number;
  availableCount: number;
  hasSeat: boolean;
  ticket: MeetupTicket;
}

export type MeetupInputCoverMediaId = string | null;

export type MeetupInputTerms = OnlineMeetupTerms | OfflineMeetupTerms;

export interface MeetupInput {
  /**
   * @minLength 1
   * @maxLength 80
   */
  title: string;
  /**
   * @minLength 0
   * @maxLength 1000
   */
  description: string;
  coverMediaId: MeetupInputCoverMediaId;
  /**
   * @minimum 15
   * @maximum 240
   */
  durationMin: number;
  sendAnyway?: boolean;
  terms: MeetupInputTerms;
}

export type ModerationDashboardQueueOldestCreatedAt = string | null;

export type ModerationDashboardQueue = {
  openCount: number;
  overdueCount: number;
  oldestCreatedAt: ModerationDashboardQueueOldestCreatedAt;
  underOneHourCount: number;
  underOneDayCount: number;
  overOneDayCount: number;
};

export type ModerationDashboardUploadsOldestCreatedAt = string | null;

export type ModerationDashboardUploads = {
  pendingCount: number;
  oldestCreatedAt: ModerationDashboardUploadsOldestCreatedAt;
};

export type ModerationDashboardDecisionsMedianMs = number | null;

export type ModerationDashboardDecisionsPercentile90Ms = number | null;

export type ModerationDashboardDecisionsOnTimeRate = number | null;

export type ModerationDashboardDecisions = {
  decidedCount: number;
  medianMs: ModerationDashboardDecisionsMedianMs;
  percentile90Ms: ModerationDashboardDecisionsPercentile90Ms;
  onTimeRate: ModerationDashboardDecisionsOnTimeRate;
};

export type ModerationDashboardAppealsReversalRate = number | null;

export type ModerationDashboardAppeals = {
  decidedCount: number;
  grantedCount: number;
  reversalRate: ModerationDashboardAppealsReversalRate;
};

export interface ModerationDashboard {
  queue: ModerationDashboardQueue;
  uploads: ModerationDashboardUploads;
  decisions: ModerationDashboardDecisions;
  appeals: ModerationDashboardAppeals;
  dailyDecidedCounts: number[];
}

export type NextCaseCaseId = string | null;

export interface NextCase {
  caseId: NextCaseCaseId;
}

export interface NextCaseInput {
  queue: ReviewQueueName;
}

export type NotificationCategory = typeof NotificationCategory[keyof typeof NotificationCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NotificationCategory = {
  content: 'content',
  bookings: 'bookings',
  quizzes: 'quizzes',
  groups: 'groups',
  shop: 'shop',
  auditions: 'auditions',
  account: 'account',
} as const;

export type NotificationEventType = typeof NotificationEventType[keyof typeof NotificationEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NotificationEventType = {
  notification: 'notification',
} as const;

export interface NotificationEvent {
  type: NotificationEventType;
  channel: string;
  notification: InboxNotification;
}

export type NotificationPageNextCursor = string | null;

export interface NotificationPage {
  items: InboxNotification[];
  nextCursor: NotificationPageNextCursor;
}

export interface NotificationSettings {
  disabledCategories: string[];
}

export interface NotificationSummary {
  unreadCount: number;
  upcomingReminders: InboxNotification[];
}

export type NotificationType = typeof NotificationType[keyof typeof NotificationType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NotificationType = {
  shipmentsshipped: 'shipments.shipped',
  shipmentsdelivered: 'shipments.delivered',
  auctionsoutbid: 'auctions.outbid',
  auctionsendingSoon: 'auctions.endingSoon',
  auctionswon: 'auctions.won',
  auctionsoffered: 'auctions.offered',
  auctionssold: 'auctions.sold',
  auctionsunsold: 'auctions.unsold',
  auctionssuspended: 'auctions.suspended',
  auditionsshortlisted: 'auditions.shortlisted',
  auditionseliminated: 'auditions.eliminated',
  auditionswon: 'auditions.won',
  auditionscancelled: 'auditions.cancelled',
  callsbooked: 'calls.booked',
  callscancelledByFan: 'calls.cancelledByFan',
  callscancelledByStar: 'calls.cancelledByStar',
  callscancelled: 'calls.cancelled',
  callsdayReminder: 'calls.dayReminder',
  callslobbyReminder: 'calls.lobbyReminder',
  callsslotsOpened: 'calls.slotsOpened',
  earningspayoutRecorded: 'earnings.payoutRecorded',
  fanGroupsreplied: 'fanGroups.replied',
  fanGroupsmuted: 'fanGroups.muted',
  fanGroupspostRemoved: 'fanGroups.postRemoved',
  greetingsordered: 'greetings.ordered',
  greetingsdueSoon: 'greetings.dueSoon',
  greetingsvideoRejected: 'greetings.videoRejected',
  greetingsvideoApproved: 'greetings.videoApproved',
  greetingsdeadlineMissed: 'greetings.deadlineMissed',
  greetingsdelivered: 'greetings.delivered',
  greetingsdeclined: 'greetings.declined',
  greetingsoverdue: 'greetings.overdue',
  groupActivitiesstarted: 'groupActivities.started',
  groupActivitiesended: 'groupActivities.ended',
  groupActivitiescancelled: 'groupActivities.cancelled',
  eventscertificateIssued: 'events.certificateIssued',
  paymentsrefunded: 'payments.refunded',
  paymentscredited: 'payments.credited',
  liveCallsstarAbsent: 'liveCalls.starAbsent',
  liveCallsfanAbsent: 'liveCalls.fanAbsent',
  liveCallsmissedByYou: 'liveCalls.missedByYou',
  liveCallsendedByStaff: 'liveCalls.endedByStaff',
  marketplacesold: 'marketplace.sold',
  paidPostsapproved: 'paidPosts.approved',
  paidPostsrejected: 'paidPosts.rejected',
  qaasked: 'qa.asked',
  qareplied: 'qa.replied',
  qadeclined: 'qa.declined',
  qaexpired: 'qa.expired',
  qaunanswered: 'qa.unanswered',
  quizzesclosingSoon: 'quizzes.closingSoon',
  quizzesfeatured: 'quizzes.featured',
  quizzesanswerReverted: 'quizzes.answerReverted',
  quizzesanswerRemoved: 'quizzes.answerRemoved',
  quizzeswon: 'quizzes.won',
  quizzeslost: 'quizzes.lost',
  quizzescorrectionWon: 'quizzes.correctionWon',
  quizzescorrectionLost: 'quizzes.correctionLost',
  quizzesvoided: 'quizzes.voided',
  quizzesresultHidden: 'quizzes.resultHidden',
  quizzeschangeHidden: 'quizzes.changeHidden',
  quizzesdisputeAccepted: 'quizzes.disputeAccepted',
  quizzesdisputeDismissed: 'quizzes.disputeDismissed',
  reviewhidden: 'review.hidden',
  reviewapproved: 'review.approved',
  reviewescalated: 'review.escalated',
  reviewreportUpheld: 'review.reportUpheld',
  reviewreportDismissed: 'review.reportDismissed',
  sanctionsremoved: 'sanctions.removed',
  sanctionswarning: 'sanctions.warning',
  sanctionsmute: 'sanctions.mute',
  sanctionssuspension: 'sanctions.suspension',
  sanctionsban: 'sanctions.ban',
  sanctionsreportRestriction: 'sanctions.reportRestriction',
  sanctionslifted: 'sanctions.lifted',
  sanctionsappealGranted: 'sanctions.appealGranted',
  sanctionsappealDenied: 'sanctions.appealDenied',
  sanctionsuploadRejected: 'sanctions.uploadRejected',
  eventsseatBooked: 'events.seatBooked',
  eventsstartsTomorrow: 'events.startsTomorrow',
  eventsroomOpen: 'events.roomOpen',
  eventsvenueSoon: 'events.venueSoon',
  eventsstarted: 'events.started',
  eventscancelled: 'events.cancelled',
  eventsnotStarted: 'events.notStarted',
  eventstooShort: 'events.tooShort',
  souvenirspickedUp: 'souvenirs.pickedUp',
  souvenirsinspected: 'souvenirs.inspected',
  souvenirsrejected: 'souvenirs.rejected',
  souvenirsatStar: 'souvenirs.atStar',
  souvenirssigned: 'souvenirs.signed',
  souvenirsoutForDelivery: 'souvenirs.outForDelivery',
  souvenirsdelivered: 'souvenirs.delivered',
  souvenirscancelled: 'souvenirs.cancelled',
  souvenirsawaitingSignature: 'souvenirs.awaitingSignature',
  starsverified: 'stars.verified',
  starsrejected: 'stars.rejected',
  mediaapproved: 'media.approved',
  mediarejected: 'media.rejected',
} as const;

export type OfferedCallSlotAvailability = typeof OfferedCallSlotAvailability[keyof typeof OfferedCallSlotAvailability];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferedCallSlotAvailability = {
  available: 'available',
  taken: 'taken',
  own: 'own',
} as const;

export interface OfferedCallSlot {
  id: string;
  startAt: string;
  lengthMin: number;
  priceCents: number;
  availability: OfferedCallSlotAvailability;
}

export type OfflineMeetupTermsMode = typeof OfflineMeetupTermsMode[keyof typeof OfflineMeetupTermsMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfflineMeetupTermsMode = {
  offline: 'offline',
} as const;

export type OfflineMeetupTermsVenue = {
  /**
   * @minLength 1
   * @maxLength 80
   */
  name: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  address: string;
  /** @pattern ^[\w+\-/]{1,64}$ */
  timeZone: string;
};

export interface OfflineMeetupTerms {
  mode: OfflineMeetupTermsMode;
  /** @pattern ^\d{4}-\d\d-\d\dT\d\d:\d\d$ */
  localStartAt: string;
  venue: OfflineMeetupTermsVenue;
  /**
   * @minimum 1
   * @maximum 1000
   */
  capacity: number;
  /**
   * @minimum 100
   * @maximum 10000000
   */
  priceCents: number;
}

export interface OnboardingInput {
  /**
   * @minLength 1
   * @maxLength 40
   */
  displayName: string;
  birthDate: string;
  acceptsTerms: boolean;
}

export type OnlineMeetupTermsMode = typeof OnlineMeetupTermsMode[keyof typeof OnlineMeetupTermsMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OnlineMeetupTermsMode = {
  online: 'online',
} as const;

export interface OnlineMeetupTerms {
  mode: OnlineMeetupTermsMode;
  startAt: string;
  /**
   * @minimum 1
   * @maximum 12
   */
  capacity: number;
  priceCents: PriceTier;
}

export type OptionalNotificationCategory = typeof OptionalNotificationCategory[keyof typeof OptionalNotificationCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OptionalNotificationCategory = {
  content: 'content',
  bookings: 'bookings',
  quizzes: 'quizzes',
  groups: 'groups',
  shop: 'shop',
  auditions: 'auditions',
} as const;

export type PaidPostType = typeof PaidPostType[keyof typeof PaidPostType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PaidPostType = {
  paid_post: 'paid_post',
} as const;

export type PaidPostImages = MediaAsset[] | null;

export type PaidPostReviewStatus = 'pending' | 'rejected' | null;

export interface PaidPost {
  type: PaidPostType;
  id: string;
  star: UserSummary;
  title: string;
  caption: string;
  priceCents: number;
  previewUrls: string[];
  images: PaidPostImages;
  visibility: Visibility;
  reviewStatus: PaidPostReviewStatus;
  publishedAt: string;
}

export interface PaidPostInput {
  /**
   * @minLength 1
   * @maxLength 60
   */
  title: string;
  /**
   * @minLength 0
   * @maxLength 2000
   */
  caption: string;
  /**
   * @minItems 1
   * @maxItems 10
   */
  mediaIds: string[];
  priceCents: PriceTier;
  sendAnyway?: boolean;
}

export type PaidPostPageNextCursor = string | null;

export interface PaidPostPage {
  items: PaidPost[];
  nextCursor: PaidPostPageNextCursor;
}

export type PaidPostRevisionSubmittedAt = string | null;

export type PaidPostRevisionRejectionReason = string | null;

export interface PaidPostRevision {
  id: string;
  star: UserSummary;
  title: string;
  caption: string;
  priceCents: number;
  images: MediaAsset[];
  isEdit: boolean;
  submittedAt: PaidPostRevisionSubmittedAt;
  rejectionReason: PaidPostRevisionRejectionReason;
}

export type PaidPostRevisionPageNextCursor = string | null;

export interface PaidPostRevisionPage {
  items: PaidPostRevision[];
  nextCursor: PaidPostRevisionPageNextCursor;
}

export type ParticipantChangesRole = typeof ParticipantChangesRole[keyof typeof ParticipantChangesRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ParticipantChangesRole = {
  publisher: 'publisher',
  viewer: 'viewer',
} as const;

export interface ParticipantChanges {
  role?: ParticipantChangesRole;
  isMutedByHost?: boolean;
  isRemoved?: boolean;
}

export interface PassInput {
  /**
   * @minItems 1
   * @maxItems 100
   */
  userIds: string[];
}

export type PaymentResultStatus = typeof PaymentResultStatus[keyof typeof PaymentResultStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PaymentResultStatus = {
  granted: 'granted',
  refunded: 'refunded',
  credited: 'credited',
} as const;

export interface PaymentResult {
  status: PaymentResultStatus;
  purchaseId: string;
  entitlement: Entitlement;
}

export interface Payout {
  id: string;
  amountCents: number;
  reference: string;
  createdAt: string;
}

export interface PayoutInput {
  starId: string;
  /**
   * @minimum 1
   * @maximum 1000000000
   */
  amountCents: number;
  /**
   * @minLength 1
   * @maxLength 80
   */
  reference: string;
}

export type PayoutPageNextCursor = string | null;

export interface PayoutPage {
  items: Payout[];
  nextCursor: PayoutPageNextCursor;
}

export type PendingStarApplicationRejectionReason = string | null;

export interface PendingStarApplication {
  field: Field;
  occupation: string;
  bio: string;
  status: StarStatus;
  rejectionReason: PendingStarApplicationRejectionReason;
  appliedAt: string;
  id: string;
  applicant: UserSummary;
  proofs: MediaAsset[];
}

export type PendingStarApplicationPageNextCursor = string | null;

export interface PendingStarApplicationPage {
  items: PendingStarApplication[];
  nextCursor: PendingStarApplicationPageNextCursor;
}

export type PendingUploadNudityScore = number | null;

export type PendingUploadTextRule = string | null;

export interface PendingUpload {
  id: string;
  purpose: MediaPurpose;
  asset: MediaAsset;
  owner: UserSummary;
  nudityScore: PendingUploadNudityScore;
  textRule: PendingUploadTextRule;
  isFlagged: boolean;
  createdAt: string;
}

export type PendingUploadPageNextCursor = string | null;

export interface PendingUploadPage {
  items: PendingUpload[];
  nextCursor: PendingUploadPageNextCursor;
}

export interface PersonalDataExport {[key: string]: unknown}

export type PongEventType = typeof PongEventType[keyof typeof PongEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PongEventType = {
  pong: 'pong',
} as const;

export interface PongEvent {
  type: PongEventType;
}

export interface PostalAddress {
  recipient: string;
  line: string;
  city: string;
  region: string;
  postcode: string;
  country: string;
  phone: string;
}

export type PriceTier = typeof PriceTier[keyof typeof PriceTier];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PriceTier = {
  NUMBER_99: 99,
  NUMBER_199: 199,
  NUMBER_299: 299,
  NUMBER_499: 499,
  NUMBER_799: 799,
  NUMBER_999: 999,
  NUMBER_1499: 1499,
  NUMBER_1999: 1999,
  NUMBER_2499: 2499,
  NUMBER_2999: 2999,
  NUMBER_3499: 3499,
  NUMBER_3999: 3999,
  NUMBER_4999: 4999,
  NUMBER_5999: 5999,
  NUMBER_7999: 7999,
  NUMBER_8999: 8999,
  NUMBER_9999: 9999,
  NUMBER_14999: 14999,
  NUMBER_19999: 19999,
  NUMBER_29999: 29999,
  NUMBER_49999: 49999,
  NUMBER_99999: 99999,
} as const;

export type ProductKind = typeof ProductKind[keyof typeof ProductKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ProductKind = {
  post: 'post',
  call: 'call',
  session: 'session',
  meetup: 'meetup',
  greeting: 'greeting',
  qa: 'qa',
  market: 'market',
  auction: 'auction',
  souvenir: 'souvenir',
} as const;

export interface ProfileInput {
  /**
   * @minLength 1
   * @maxLength 40
   */
  displayName: string;
  avatarMediaId?: string;
}

export interface PublishRequestInput {
  isRequested: boolean;
}

export type PurchaseImageUrl = string | null;

export type PurchaseSellerAllOfAnyOf = { [key: string]: unknown };

export type PurchaseSellerAllOf = PurchaseSellerAllOfAnyOf | null;

export type PurchaseSeller = UserSummary & PurchaseSellerAllOf;

export type PurchaseProvider = typeof PurchaseProvider[keyof typeof PurchaseProvider];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseProvider = {
  app_store: 'app_store',
  google_play: 'google_play',
  card: 'card',
  credit: 'credit',
} as const;

export type PurchaseDueAt = string | null;

export type PurchasePaymentDueAt = string | null;

export type PurchasePaidAt = string | null;

export type PurchaseDeliveredAt = string | null;

export interface Purchase {
  id: string;
  productKind: ProductKind;
  itemId: string;
  title: string;
  imageUrl: PurchaseImageUrl;
  path: string;
  seller: PurchaseSeller;
  amountCents: number;
  status: PurchaseStatus;
  provider: PurchaseProvider;
  refund: Refund;
  dueAt: PurchaseDueAt;
  paymentDueAt: PurchasePaymentDueAt;
  paidAt: PurchasePaidAt;
  deliveredAt: PurchaseDeliveredAt;
  createdAt: string;
}

export type PurchaseChangedEventType = typeof PurchaseChangedEventType[keyof typeof PurchaseChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseChangedEventType = {
  purchase_changed: 'purchase_changed',
} as const;

export interface PurchaseChangedEvent {
  type: PurchaseChangedEventType;
  channel: string;
  purchaseId: string;
  itemId: string;
}

export type PurchaseFilter = typeof PurchaseFilter[keyof typeof PurchaseFilter];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseFilter = {
  goods: 'goods',
  calls: 'calls',
  greetings: 'greetings',
  souvenirs: 'souvenirs',
  events: 'events',
  posts: 'posts',
  questions: 'questions',
} as const;

export type PurchaseIntentPaymentMethod = typeof PurchaseIntentPaymentMethod[keyof typeof PurchaseIntentPaymentMethod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseIntentPaymentMethod = {
  store: 'store',
  card: 'card',
} as const;

export type PurchaseIntentProductId = string | null;

export type PurchaseIntentCardClientSecret = string | null;

export interface PurchaseIntent {
  id: string;
  amountCents: number;
  paymentMethod: PurchaseIntentPaymentMethod;
  productId: PurchaseIntentProductId;
  cardClientSecret: PurchaseIntentCardClientSecret;
  hasCredit: boolean;
  expiresAt: string;
}

export interface PurchaseIntentInput {
  productKind: ProductKind;
  itemId: string;
  expectedAmountCents?: number;
}

export type PurchasePageNextCursor = string | null;

export interface PurchasePage {
  items: Purchase[];
  nextCursor: PurchasePageNextCursor;
}

export type PurchaseStatus = typeof PurchaseStatus[keyof typeof PurchaseStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseStatus = {
  pending_payment: 'pending_payment',
  paid: 'paid',
  shipped: 'shipped',
  delivered: 'delivered',
  cancelled: 'cancelled',
  refunded: 'refunded',
} as const;

export type QaCatalogThread = QaThread | null;

export interface QaCatalog {
  star: UserSummary;
  offers: QaOffer[];
  thread: QaCatalogThread;
}

export type QaCounterEventType = typeof QaCounterEventType[keyof typeof QaCounterEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QaCounterEventType = {
  counter: 'counter',
} as const;

export interface QaCounterEvent {
  type: QaCounterEventType;
  channel: string;
  remaining: number;
  total: number;
}

export interface QaInboxEntry {
  id: string;
  fan: UserSummary;
  waitingCount: number;
  text: string;
  sentAt: string;
}

export type QaInboxPageNextCursor = string | null;

export interface QaInboxPage {
  items: QaInboxEntry[];
  nextCursor: QaInboxPageNextCursor;
}

export type QaInboxSummaryOldestSentAt = string | null;

export interface QaInboxSummary {
  waitingCount: number;
  oldestSentAt: QaInboxSummaryOldestSentAt;
}

export type QaMessageQuestionStatus = QaQuestionStatus | null;

export type QaMessageQuestionNumber = number | null;

export type QaMessageQuestionId = string | null;

export interface QaMessage {
  id: string;
  senderId: string;
  text: string;
  questionStatus: QaMessageQuestionStatus;
  questionNumber: QaMessageQuestionNumber;
  bundleTotal: number;
  questionId: QaMessageQuestionId;
  visibility: Visibility;
  createdAt: string;
}

export type QaMessageChangedEventType = typeof QaMessageChangedEventType[keyof typeof QaMessageChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QaMessageChangedEventType = {
  qa_message_changed: 'qa_message_changed',
} as const;

export interface QaMessageChangedEvent {
  type: QaMessageChangedEventType;
  channel: string;
  messageId: string;
}

export type QaMessageEventType = typeof QaMessageEventType[keyof typeof QaMessageEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QaMessageEventType = {
  message: 'message',
} as const;

export interface QaMessageEvent {
  type: QaMessageEventType;
  channel: string;
  qaMessage: QaMessage;
}

export type QaMessagePageNextCursor = string | null;

export interface QaMessagePage {
  items: QaMessage[];
  nextCursor: QaMessagePageNextCursor;
}

export interface QaOffer {
  id: string;
  questionCount: number;
  priceCents: number;
}

export interface QaOfferInput {
  /**
   * @minimum 1
   * @maximum 20
   */
  questionCount: number;
  priceCents: PriceTier;
}

export interface QaQuestionInput {
  /**
   * @minLength 1
   * @maxLength 300
   */
  text: string;
  sendAnyway?: boolean;
}

export type QaQuestionStatus = typeof QaQuestionStatus[keyof typeof QaQuestionStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QaQuestionStatus = {
  waiting: 'waiting',
  answered: 'answered',
  declined: 'declined',
  expired: 'expired',
  cancelled: 'cancelled',
} as const;

export interface QaReplyInput {
  /**
   * @minLength 1
   * @maxLength 1000
   */
  text: string;
  questionId?: string;
  sendAnyway?: boolean;
}

export interface QaThread {
  id: string;
  star: UserSummary;
  fan: UserSummary;
  remaining: number;
  total: number;
}

export type QuizCover = MediaAsset | null;

export type QuizFeaturedStar = UserSummary | null;

export type QuizAnswerDistribution = number[] | null;

export type QuizStarAnswerProperty = QuizStarAnswer | null;

export type QuizResultProperty = QuizResult | null;

export type QuizViewerRole = typeof QuizViewerRole[keyof typeof QuizViewerRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizViewerRole = {
  player: 'player',
  staff: 'staff',
  featured_star: 'featured_star',
} as const;

export type QuizMyChoice = number | null;

export interface Quiz {
  id: string;
  status: QuizStatus;
  field: Field;
  question: string;
  options: string[];
  resolutionCriteria: string;
  revision: number;
  cover: QuizCover;
  featuredStar: QuizFeaturedStar;
  opensAt: string;
  closesAt: string;
  answerCount: number;
  answerDistribution: QuizAnswerDistribution;
  starAnswer: QuizStarAnswerProperty;
  result: QuizResultProperty;
  viewerRole: QuizViewerRole;
  myChoice: QuizMyChoice;
  myPoints: number;
}

export interface QuizAnswerInput {
  /**
   * @minimum 0
   * @maximum 5
   */
  choice: number;
  /** @minimum 1 */
  revision: number;
}

export type QuizChangedEventType = typeof QuizChangedEventType[keyof typeof QuizChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizChangedEventType = {
  quiz_changed: 'quiz_changed',
} as const;

export interface QuizChangedEvent {
  type: QuizChangedEventType;
  channel: string;
  quizId: string;
  answerCount: number;
  closesAt: string;
}

export interface QuizCloseImpact {
  revertedCount: number;
  removedCount: number;
}

export interface QuizCloseInput {
  closesAt?: string;
  /**
   * @minLength 1
   * @maxLength 300
   */
  reason: string;
}

export interface QuizCorrectionInput {
  /**
   * @minimum 0
   * @maximum 5
   */
  correctIndex: number;
  /**
   * @minLength 1
   * @maxLength 80
   */
  summary?: string;
  /**
   * @minLength 1
   * @maxLength 100
   */
  sourceName: string;
  /** @maxLength 500 */
  sourceUrl?: string;
  /**
   * @minLength 1
   * @maxLength 300
   */
  reason: string;
}

export type QuizDetailCover = MediaAsset | null;

export type QuizDetailFeaturedStar = UserSummary | null;

export type QuizDetailAnswerDistribution = number[] | null;

export type QuizDetailStarAnswer = QuizStarAnswer | null;

export type QuizDetailResult = QuizResult | null;

export type QuizDetailViewerRole = typeof QuizDetailViewerRole[keyof typeof QuizDetailViewerRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizDetailViewerRole = {
  player: 'player',
  staff: 'staff',
  featured_star: 'featured_star',
} as const;

export type QuizDetailMyChoice = number | null;

export type QuizDetailNextQuizId = string | null;

export type QuizDetailMyDisputeAnyOfStatus = typeof QuizDetailMyDisputeAnyOfStatus[keyof typeof QuizDetailMyDisputeAnyOfStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizDetailMyDisputeAnyOfStatus = {
  open: 'open',
  accepted: 'accepted',
  dismissed: 'dismissed',
} as const;

export type QuizDetailMyDisputeAnyOfReply = string | null;

export type QuizDetailMyDisputeAnyOf = {
  status: QuizDetailMyDisputeAnyOfStatus;
  reply: QuizDetailMyDisputeAnyOfReply;
};

export type QuizDetailMyDispute = QuizDetailMyDisputeAnyOf | null;

export interface QuizDetail {
  id: string;
  status: QuizStatus;
  field: Field;
  question: string;
  options: string[];
  resolutionCriteria: string;
  revision: number;
  cover: QuizDetailCover;
  featuredStar: QuizDetailFeaturedStar;
  opensAt: string;
  closesAt: string;
  answerCount: number;
  answerDistribution: QuizDetailAnswerDistribution;
  starAnswer: QuizDetailStarAnswer;
  result: QuizDetailResult;
  viewerRole: QuizDetailViewerRole;
  myChoice: QuizDetailMyChoice;
  myPoints: number;
  history: QuizHistoryEntry[];
  nextQuizId: QuizDetailNextQuizId;
  myDispute: QuizDetailMyDispute;
}

export type QuizDisputeChoice = number | null;

export interface QuizDispute {
  id: string;
  user: UserSummary;
  choice: QuizDisputeChoice;
  reason: string;
  createdAt: string;
}

export interface QuizDisputeDismissalInput {
  /**
   * @minLength 1
   * @maxLength 300
   */
  reply: string;
}

export interface QuizDisputeInput {
  /**
   * @minLength 1
   * @maxLength 500
   */
  reason: string;
}

export type QuizDisputePageNextCursor = string | null;

export interface QuizDisputePage {
  items: QuizDispute[];
  nextCursor: QuizDisputePageNextCursor;
}

export interface QuizDuplicateInput {
  id: string;
}

export type QuizGroupName = string | null;

export interface QuizGroup {
  id: string;
  name: QuizGroupName;
  star: UserSummary;
}

export type QuizGroupPageNextCursor = string | null;

export interface QuizGroupPage {
  items: QuizGroup[];
  nextCursor: QuizGroupPageNextCursor;
}

export type QuizGroupRankingName = string | null;

export type QuizGroupRankingRank = number | null;

export interface QuizGroupRanking {
  id: string;
  name: QuizGroupRankingName;
  star: UserSummary;
  rank: QuizGroupRankingRank;
  correctCount: number;
  answeredCount: number;
  isMember: boolean;
}

export type QuizGroupRankingPageNextCursor = string | null;

export interface QuizGroupRankingPage {
  items: QuizGroupRanking[];
  nextCursor: QuizGroupRankingPageNextCursor;
}

export type QuizHistoryEntryKind = typeof QuizHistoryEntryKind[keyof typeof QuizHistoryEntryKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizHistoryEntryKind = {
  rescheduled: 'rescheduled',
  closed_early: 'closed_early',
  closed_retroactively: 'closed_retroactively',
  settled: 'settled',
  corrected: 'corrected',
  voided: 'voided',
} as const;

export type QuizHistoryEntryReason = string | null;

export type QuizHistoryEntryClosesAt = string | null;

export type QuizHistoryEntryCorrectIndex = number | null;

export type QuizHistoryEntryPreviousIndex = number | null;

export type QuizHistoryEntrySourceName = string | null;

export interface QuizHistoryEntry {
  id: number;
  kind: QuizHistoryEntryKind;
  reason: QuizHistoryEntryReason;
  closesAt: QuizHistoryEntryClosesAt;
  correctIndex: QuizHistoryEntryCorrectIndex;
  previousIndex: QuizHistoryEntryPreviousIndex;
  sourceName: QuizHistoryEntrySourceName;
  createdAt: string;
}

export type QuizInputFeaturedStarId = string | null;

export type QuizInputCoverMediaId = string | null;

export type QuizInputOpensAt = string | null;

export interface QuizInput {
  field: Field;
  /**
   * @minLength 1
   * @maxLength 140
   */
  question: string;
  /**
   * @minItems 2
   * @maxItems 6
   */
  options: string[];
  /**
   * @minLength 1
   * @maxLength 500
   */
  resolutionCriteria: string;
  featuredStarId: QuizInputFeaturedStarId;
  coverMediaId: QuizInputCoverMediaId;
  opensAt: QuizInputOpensAt;
  closesAt: string;
  isDraft: boolean;
}

export type QuizLockedEventType = typeof QuizLockedEventType[keyof typeof QuizLockedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizLockedEventType = {
  quiz_locked: 'quiz_locked',
} as const;

export interface QuizLockedEvent {
  type: QuizLockedEventType;
  channel: string;
  quizId: string;
  answerCount: number;
  closesAt: string;
  answerDistribution: number[];
}

export type QuizOverviewWeekRank = number | null;

export interface QuizOverview {
  openCount: number;
  lockedCount: number;
  streak: QuizStreak;
  weekRank: QuizOverviewWeekRank;
}

export type QuizPageNextCursor = string | null;

export interface QuizPage {
  items: Quiz[];
  nextCursor: QuizPageNextCursor;
}

export type QuizPeriodKind = typeof QuizPeriodKind[keyof typeof QuizPeriodKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizPeriodKind = {
  week: 'week',
  season: 'season',
  all_time: 'all_time',
} as const;

export type QuizPeriodRangeStartAt = string | null;

export type QuizPeriodRangeEndAt = string | null;

export type QuizPeriodRangePreviousAt = string | null;

export type QuizPeriodRangeNextAt = string | null;

export interface QuizPeriodRange {
  startAt: QuizPeriodRangeStartAt;
  endAt: QuizPeriodRangeEndAt;
  previousAt: QuizPeriodRangePreviousAt;
  nextAt: QuizPeriodRangeNextAt;
}

export interface QuizPreferences {
  hideQuizResults: boolean;
  remindersEnabled: boolean;
}

export type QuizRecordFieldsItem = {
  field: Field;
  answeredCount: number;
  correctCount: number;
};

export type QuizRecordStreakBadgesItem = {
  length: number;
  isEarned: boolean;
};

export type QuizRecordPeriodWinsItemPeriod = typeof QuizRecordPeriodWinsItemPeriod[keyof typeof QuizRecordPeriodWinsItemPeriod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizRecordPeriodWinsItemPeriod = {
  week: 'week',
  season: 'season',
} as const;

export type QuizRecordPeriodWinsItem = {
  period: QuizRecordPeriodWinsItemPeriod;
  startAt: string;
};

export interface QuizRecord {
  answeredCount: number;
  correctCount: number;
  points: number;
  streak: QuizStreak;
  fields: QuizRecordFieldsItem[];
  streakBadges: QuizRecordStreakBadgesItem[];
  periodWins: QuizRecordPeriodWinsItem[];
}

export type QuizResultSummary = string | null;

export type QuizResultSourceUrl = string | null;

export interface QuizResult {
  correctIndex: number;
  summary: QuizResultSummary;
  sourceName: string;
  sourceUrl: QuizResultSourceUrl;
}

export type QuizScoredEventType = typeof QuizScoredEventType[keyof typeof QuizScoredEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizScoredEventType = {
  quiz_scored: 'quiz_scored',
} as const;

export interface QuizScoredEvent {
  type: QuizScoredEventType;
  channel: string;
  quizId: string;
  answerCount: number;
}

export type QuizSettledEventType = typeof QuizSettledEventType[keyof typeof QuizSettledEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizSettledEventType = {
  quiz_settled: 'quiz_settled',
} as const;

export type QuizSettledEventResult = QuizResult | null;

export interface QuizSettledEvent {
  type: QuizSettledEventType;
  channel: string;
  quizId: string;
  answerCount: number;
  closesAt: string;
  answerDistribution: number[];
  result: QuizSettledEventResult;
}

export interface QuizSettlementInput {
  /**
   * @minimum 0
   * @maximum 5
   */
  correctIndex: number;
  /**
   * @minLength 1
   * @maxLength 80
   */
  summary?: string;
  /**
   * @minLength 1
   * @maxLength 100
   */
  sourceName: string;
  /** @maxLength 500 */
  sourceUrl?: string;
}

export type QuizStandingMe = RankedPlayer | null;

export type QuizStandingAbove = RankedPlayer | null;

export type QuizStandingBelow = RankedPlayer | null;

export type QuizStandingNextRankAnyOf = {
  rank: number;
  missingPoints: number;
};

export type QuizStandingNextRank = QuizStandingNextRankAnyOf | null;

export interface QuizStanding {
  playerCount: number;
  me: QuizStandingMe;
  above: QuizStandingAbove;
  below: QuizStandingBelow;
  nextRank: QuizStandingNextRank;
}

export interface QuizStarAnswer {
  id: string;
  choice: number;
  comment: string;
  visibility: Visibility;
}

export interface QuizStarAnswerInput {
  /**
   * @minimum 0
   * @maximum 5
   */
  choice: number;
  /** @minimum 1 */
  revision: number;
  /**
   * @minLength 0
   * @maxLength 140
   */
  comment: string;
  sendAnyway?: boolean;
}

export type QuizStatus = typeof QuizStatus[keyof typeof QuizStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizStatus = {
  draft: 'draft',
  scheduled: 'scheduled',
  open: 'open',
  locked: 'locked',
  settled: 'settled',
  void: 'void',
} as const;

export interface QuizStreak {
  current: number;
  best: number;
}

export interface QuizVoidInput {
  /**
   * @minLength 1
   * @maxLength 300
   */
  reason: string;
}

export interface RankedPlayer {
  user: UserSummary;
  rank: number;
  points: number;
}

export type ReadyEventType = typeof ReadyEventType[keyof typeof ReadyEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReadyEventType = {
  ready: 'ready',
} as const;

export interface ReadyEvent {
  type: ReadyEventType;
}

export type RealtimeEvent = ReadyEvent | PongEvent | JoinedEvent | ChannelDeniedEvent | CommandResultEvent | BidEvent | BidderEvent | AuctionChangedEvent | CallBookingChangedEvent | GroupMessageEvent | GroupMessageWithdrawnEvent | GroupMessageRestoredEvent | GroupReactionsEvent | FanGroupChangedEvent | GreetingChangedEvent | GroupVotesEvent | GroupActivityChangedEvent | GroupEntryChangedEvent | SessionQuestionsChangedEvent | PurchaseChangedEvent | LiveCallChangedEvent | NotificationEvent | RemindersChangedEvent | AccountChangedEvent | QaMessageEvent | QaCounterEvent | QaMessageChangedEvent | QuizChangedEvent | QuizLockedEvent | QuizSettledEvent | QuizScoredEvent | ContentWithdrawnEvent | RoomStateEvent | RoomOfferEvent | RoomClosedEvent | HostedEventChangedEvent | AttendeesChangedEvent | SouvenirChangedEvent;

export type RefundAnyOfMethod = typeof RefundAnyOfMethod[keyof typeof RefundAnyOfMethod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RefundAnyOfMethod = {
  money: 'money',
  credit: 'credit',
} as const;

export type RefundAnyOfReason = typeof RefundAnyOfReason[keyof typeof RefundAnyOfReason];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RefundAnyOfReason = {
  unavailable: 'unavailable',
  cancelled_by_buyer: 'cancelled_by_buyer',
  cancelled_by_seller: 'cancelled_by_seller',
  cancelled_by_staff: 'cancelled_by_staff',
  not_delivered: 'not_delivered',
  content_removed: 'content_removed',
  report: 'report',
  provider_refund: 'provider_refund',
} as const;

export type RefundAnyOfCompletedAt = string | null;

export type RefundAnyOf = {
  amountCents: number;
  method: RefundAnyOfMethod;
  reason: RefundAnyOfReason;
  createdAt: string;
  completedAt: RefundAnyOfCompletedAt;
};

export type Refund = RefundAnyOf | null;

export type RemindersChangedEventType = typeof RemindersChangedEventType[keyof typeof RemindersChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RemindersChangedEventType = {
  reminders_changed: 'reminders_changed',
} as const;

export interface RemindersChangedEvent {
  type: RemindersChangedEventType;
  channel: string;
}

export type ReportCategory = typeof ReportCategory[keyof typeof ReportCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportCategory = {
  harassment: 'harassment',
  sexual: 'sexual',
  violence: 'violence',
  child_safety: 'child_safety',
  scam: 'scam',
  impersonation: 'impersonation',
  other: 'other',
} as const;

export interface ReportInput {
  targetType: ContentType;
  targetId: string;
  category: ReportCategory;
  /**
   * @minLength 0
   * @maxLength 500
   */
  note?: string;
}

export interface RequestCodeInput {
  /**
   * @minLength 1
   * @maxLength 254
   */
  identifier: string;
  /** @pattern ^[A-Za-z0-9]{2,3}$ */
  region?: string;
  language?: Language;
}

export type ReviewQueueName = typeof ReviewQueueName[keyof typeof ReviewQueueName];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReviewQueueName = {
  reports: 'reports',
  held: 'held',
  appeals: 'appeals',
} as const;

export type ReviewQueueSummaryOldestCreatedAt = string | null;

export interface ReviewQueueSummary {
  waitingCount: number;
  urgentCount: number;
  reportCount: number;
  heldCount: number;
  appealCount: number;
  oldestCreatedAt: ReviewQueueSummaryOldestCreatedAt;
}

export type RoomClosedEventType = typeof RoomClosedEventType[keyof typeof RoomClosedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RoomClosedEventType = {
  room_closed: 'room_closed',
} as const;

export interface RoomClosedEvent {
  type: RoomClosedEventType;
  sessionId: string;
  reason: RoomCloseReason;
}

export type RoomCloseReason = typeof RoomCloseReason[keyof typeof RoomCloseReason];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RoomCloseReason = {
  ended: 'ended',
  ended_by_staff: 'ended_by_staff',
  removed: 'removed',
  replaced: 'replaced',
  forbidden: 'forbidden',
  interrupted: 'interrupted',
} as const;

export type RoomOfferEventType = typeof RoomOfferEventType[keyof typeof RoomOfferEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RoomOfferEventType = {
  room_offer: 'room_offer',
} as const;

export type RoomOfferEventTracksItemKind = typeof RoomOfferEventTracksItemKind[keyof typeof RoomOfferEventTracksItemKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RoomOfferEventTracksItemKind = {
  audio: 'audio',
  video: 'video',
} as const;

export type RoomOfferEventTracksItem = {
  mid: string;
  feedId: string;
  kind: RoomOfferEventTracksItemKind;
};

export interface RoomOfferEvent {
  type: RoomOfferEventType;
  sessionId: string;
  sdp: string;
  tracks: RoomOfferEventTracksItem[];
}

export type RoomPublisherFeedId = string | null;

export interface RoomPublisher {
  user: UserSummary;
  feedId: RoomPublisherFeedId;
  isConnected: boolean;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  isMutedByHost: boolean;
}

export type RoomStateEventType = typeof RoomStateEventType[keyof typeof RoomStateEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RoomStateEventType = {
  room_state: 'room_state',
} as const;

export type RoomStateEventRole = typeof RoomStateEventRole[keyof typeof RoomStateEventRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RoomStateEventRole = {
  publisher: 'publisher',
  viewer: 'viewer',
} as const;

export interface RoomStateEvent {
  type: RoomStateEventType;
  sessionId: string;
  role: RoomStateEventRole;
  isConnected: boolean;
  isMutedByHost: boolean;
  isForwarding: boolean;
  connectedCount: number;
  publishers: RoomPublisher[];
}

export interface SanctionInput {
  kind: SanctionKind;
  /**
   * @minimum 1
   * @maximum 8760
   */
  durationHours?: number;
}

export type SanctionKind = typeof SanctionKind[keyof typeof SanctionKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SanctionKind = {
  warning: 'warning',
  mute: 'mute',
  suspension: 'suspension',
  ban: 'ban',
  report_restriction: 'report_restriction',
} as const;

export interface SavedAddress {
  id: string;
  address: PostalAddress;
}

export type ScheduleEntryKind = typeof ScheduleEntryKind[keyof typeof ScheduleEntryKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ScheduleEntryKind = {
  call: 'call',
  session: 'session',
  meetup: 'meetup',
} as const;

export type ScheduleEntryTitle = string | null;

export type ScheduleEntryFan = UserSummary | null;

export interface ScheduleEntry {
  id: string;
  kind: ScheduleEntryKind;
  startAt: string;
  endAt: string;
  title: ScheduleEntryTitle;
  fan: ScheduleEntryFan;
  seatCount: number;
  path: string;
}

export interface SessionQuestion {
  id: string;
  author: UserSummary;
  text: string;
  visibility: Visibility;
  isAnswered: boolean;
  createdAt: string;
}

export interface SessionQuestionAnsweredInput {
  isAnswered: boolean;
}

export interface SessionQuestionInput {
  /**
   * @minLength 1
   * @maxLength 300
   */
  text: string;
  sendAnyway?: boolean;
}

export type SessionQuestionPageNextCursor = string | null;

export interface SessionQuestionPage {
  items: SessionQuestion[];
  nextCursor: SessionQuestionPageNextCursor;
}

export type SessionQuestionsChangedEventType = typeof SessionQuestionsChangedEventType[keyof typeof SessionQuestionsChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SessionQuestionsChangedEventType = {
  session_questions_changed: 'session_questions_changed',
} as const;

export interface SessionQuestionsChangedEvent {
  type: SessionQuestionsChangedEventType;
  channel: string;
  sessionId: string;
}

export type ShipmentProductKind = typeof ShipmentProductKind[keyof typeof ShipmentProductKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ShipmentProductKind = {
  market: 'market',
  auction: 'auction',
} as const;

export type ShipmentAddress = PostalAddress | null;

export type ShipmentCarrier = string | null;

export type ShipmentTrackingNumber = string | null;

export type ShipmentCancellationNote = string | null;

export type ShipmentPaidAt = string | null;

export type ShipmentShippedAt = string | null;

export type ShipmentDeliveredAt = string | null;

export type ShipmentCancelledAt = string | null;

export interface Shipment {
  id: string;
  productKind: ShipmentProductKind;
  status: ShipmentStatus;
  buyer: UserSummary;
  lines: ShipmentLine[];
  deliveryFeeCents: number;
  totalCents: number;
  address: ShipmentAddress;
  carrier: ShipmentCarrier;
  trackingNumber: ShipmentTrackingNumber;
  cancellationNote: ShipmentCancellationNote;
  createdAt: string;
  paidAt: ShipmentPaidAt;
  shippedAt: ShipmentShippedAt;
  deliveredAt: ShipmentDeliveredAt;
  cancelledAt: ShipmentCancelledAt;
}

export interface ShipmentAddressInput {
  addressId: string;
}

export interface ShipmentCancellationInput {
  /**
   * @minLength 1
   * @maxLength 300
   */
  note: string;
}

export type ShipmentLineImageUrl = string | null;

export interface ShipmentLine {
  listingId: string;
  star: UserSummary;
  title: string;
  imageUrl: ShipmentLineImageUrl;
  unitPriceCents: number;
  quantity: number;
}

export type ShipmentPageNextCursor = string | null;

export interface ShipmentPage {
  items: Shipment[];
  nextCursor: ShipmentPageNextCursor;
}

export type ShipmentQueue = typeof ShipmentQueue[keyof typeof ShipmentQueue];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ShipmentQueue = {
  paid: 'paid',
  shipped: 'shipped',
  delivered: 'delivered',
  cancelled: 'cancelled',
} as const;

export type ShipmentStatus = typeof ShipmentStatus[keyof typeof ShipmentStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ShipmentStatus = {
  unpaid: 'unpaid',
  paid: 'paid',
  shipped: 'shipped',
  delivered: 'delivered',
  cancelled: 'cancelled',
} as const;

export interface ShopQueueSummary {
  waitingCount: number;
}

export type SignedInDeviceDeviceName = string | null;

export interface SignedInDevice {
  id: string;
  deviceName: SignedInDeviceDeviceName;
  createdAt: string;
  isCurrent: boolean;
}

export interface SignInResult {
  token: string;
  user: Account;
}

export type SocketCommandsRoomJoinPayload = {
  roomId: string;
  sessionId: string;
  clientId: string;
  isRejoin: boolean;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  isReady?: boolean;
};

export type SocketCommandsRoomJoinResult = {
  iceServers: IceServer[];
};

export type SocketCommandsRoomJoin = {
  payload: SocketCommandsRoomJoinPayload;
  result: SocketCommandsRoomJoinResult;
};

export type SocketCommandsRoomPublishPayload = {
  sessionId: string;
  /** @maxLength 100000 */
  sdp: string;
};

export type SocketCommandsRoomPublishResult = {
  sdp: string;
};

export type SocketCommandsRoomPublish = {
  payload: SocketCommandsRoomPublishPayload;
  result: SocketCommandsRoomPublishResult;
};

export type SocketCommandsRoomAnswerPayload = {
  sessionId: string;
  /** @maxLength 100000 */
  sdp: string;
};

export type SocketCommandsRoomAnswerResult = { [key: string]: unknown };

export type SocketCommandsRoomAnswer = {
  payload: SocketCommandsRoomAnswerPayload;
  result: SocketCommandsRoomAnswerResult;
};

export type SocketCommandsRoomSetDevicesPayload = {
  sessionId: string;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  isReady?: boolean;
};

export type SocketCommandsRoomSetDevicesResult = { [key: string]: unknown };

export type SocketCommandsRoomSetDevices = {
  payload: SocketCommandsRoomSetDevicesPayload;
  result: SocketCommandsRoomSetDevicesResult;
};

export type SocketCommandsRoomReceiveVideoPayload = {
  sessionId: string;
  isEnabled: boolean;
};

export type SocketCommandsRoomReceiveVideoResult = { [key: string]: unknown };

export type SocketCommandsRoomReceiveVideo = {
  payload: SocketCommandsRoomReceiveVideoPayload;
  result: SocketCommandsRoomReceiveVideoResult;
};

export type SocketCommandsRoomLeavePayload = {
  sessionId: string;
};

export type SocketCommandsRoomLeaveResult = { [key: string]: unknown };

export type SocketCommandsRoomLeave = {
  payload: SocketCommandsRoomLeavePayload;
  result: SocketCommandsRoomLeaveResult;
};

export interface SocketCommands {
  room_join: SocketCommandsRoomJoin;
  room_publish: SocketCommandsRoomPublish;
  room_answer: SocketCommandsRoomAnswer;
  room_set_devices: SocketCommandsRoomSetDevices;
  room_receive_video: SocketCommandsRoomReceiveVideo;
  room_leave: SocketCommandsRoomLeave;
}

export type SouvenirSigningReportedAt = string | null;

export interface Souvenir {
  id: string;
  reference: string;
  fan: UserSummary;
  star: UserSummary;
  title: string;
  description: string;
  media: MediaAsset[];
  status: SouvenirStatus;
  isRejected: boolean;
  signingFeeCents: number;
  signingReportedAt: SouvenirSigningReportedAt;
  statusChangedAt: string;
}

export type SouvenirChangedEventType = typeof SouvenirChangedEventType[keyof typeof SouvenirChangedEventType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SouvenirChangedEventType = {
  souvenir_changed: 'souvenir_changed',
} as const;

export interface SouvenirChangedEvent {
  type: SouvenirChangedEventType;
  channel: string;
  souvenirId: string;
}

export type SouvenirDetailSigningReportedAt = string | null;

export type SouvenirDetailAddress = PostalAddress | null;

export type SouvenirDetailPurchaseId = string | null;

export type SouvenirDetailCarrier = string | null;

export type SouvenirDetailTrackingNumber = string | null;

export interface SouvenirDetail {
  id: string;
  reference: string;
  fan: UserSummary;
  star: UserSummary;
  title: string;
  description: string;
  media: MediaAsset[];
  status: SouvenirStatus;
  isRejected: boolean;
  signingFeeCents: number;
  signingReportedAt: SouvenirDetailSigningReportedAt;
  statusChangedAt: string;
  address: SouvenirDetailAddress;
  courierFeeCents: number;
  purchaseId: SouvenirDetailPurchaseId;
  carrier: SouvenirDetailCarrier;
  trackingNumber: SouvenirDetailTrackingNumber;
  events: SouvenirEvent[];
  nextStatuses: SouvenirStatus[];
}

export type SouvenirEventNote = string | null;

export type SouvenirEventPhoto = MediaAsset | null;

export type SouvenirEventStaffName = string | null;

export interface SouvenirEvent {
  status: SouvenirStatus;
  note: SouvenirEventNote;
  photo: SouvenirEventPhoto;
  staffName: SouvenirEventStaffName;
  createdAt: string;
}

export interface SouvenirInput {
  starId: string;
  /**
   * @minLength 1
   * @maxLength 60
   */
  title: string;
  /**
   * @minLength 1
   * @maxLength 1000
   */
  description: string;
  /**
   * @minItems 1
   * @maxItems 6
   */
  mediaIds: string[];
  addressId: string;
}

export type SouvenirPageNextCursor = string | null;

export interface SouvenirPage {
  items: Souvenir[];
  nextCursor: SouvenirPageNextCursor;
}

export type SouvenirQueue = typeof SouvenirQueue[keyof typeof SouvenirQueue];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SouvenirQueue = {
  pickup: 'pickup',
  inspection: 'inspection',
  signing: 'signing',
  return: 'return',
  finished: 'finished',
} as const;

export interface SouvenirSettingsInput {
  /**
   * @minimum 100
   * @maximum 5000000
   */
  signingFeeCents: number;
  isAccepting: boolean;
}

export type SouvenirStatus = typeof SouvenirStatus[keyof typeof SouvenirStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SouvenirStatus = {
  unpaid: 'unpaid',
  requested: 'requested',
  picked_up: 'picked_up',
  inspected: 'inspected',
  rejected: 'rejected',
  at_star: 'at_star',
  signed: 'signed',
  out_for_delivery: 'out_for_delivery',
  delivered: 'delivered',
  cancelled: 'cancelled',
} as const;

export interface SouvenirStatusInput {
  status: SouvenirStatus;
  /**
   * @minLength 1
   * @maxLength 500
   */
  note?: string;
  mediaId?: string;
  tracking?: TrackingInput;
}

export type SouvenirTermsSigningFeeCents = number | null;

export interface SouvenirTerms {
  star: UserSummary;
  isAccepting: boolean;
  signingFeeCents: SouvenirTermsSigningFeeCents;
  courierFeeCents: number;
}

export type SouvenirTermsPageNextCursor = string | null;

export interface SouvenirTermsPage {
  items: SouvenirTerms[];
  nextCursor: SouvenirTermsPageNextCursor;
}

export interface StaffAd {
  id: string;
  advertiser: string;
  text: string;
  linkUrl: string;
  image: MediaAsset;
  startAt: string;
  endAt: string;
  viewCount: number;
  tapCount: number;
  visibility: Visibility;
}

export type StaffAdPageNextCursor = string | null;

export interface StaffAdPage {
  items: StaffAd[];
  nextCursor: StaffAdPageNextCursor;
}

export type StaffQuizCover = MediaAsset | null;

export type StaffQuizFeaturedStar = UserSummary | null;

export type StaffQuizAnswerDistribution = number[] | null;

export type StaffQuizStarAnswer = QuizStarAnswer | null;

export type StaffQuizResult = QuizResult | null;

export type StaffQuizViewerRole = typeof StaffQuizViewerRole[keyof typeof StaffQuizViewerRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StaffQuizViewerRole = {
  player: 'player',
  staff: 'staff',
  featured_star: 'featured_star',
} as const;

export type StaffQuizMyChoice = number | null;

export interface StaffQuiz {
  id: string;
  status: QuizStatus;
  field: Field;
  question: string;
  options: string[];
  resolutionCriteria: string;
  revision: number;
  cover: StaffQuizCover;
  featuredStar: StaffQuizFeaturedStar;
  opensAt: string;
  closesAt: string;
  answerCount: number;
  answerDistribution: StaffQuizAnswerDistribution;
  starAnswer: StaffQuizStarAnswer;
  result: StaffQuizResult;
  viewerRole: StaffQuizViewerRole;
  myChoice: StaffQuizMyChoice;
  myPoints: number;
  openDisputeCount: number;
}

export type StaffQuizDetailCover = MediaAsset | null;

export type StaffQuizDetailFeaturedStar = UserSummary | null;

export type StaffQuizDetailAnswerDistribution = number[] | null;

export type StaffQuizDetailStarAnswer = QuizStarAnswer | null;

export type StaffQuizDetailResult = QuizResult | null;

export type StaffQuizDetailViewerRole = typeof StaffQuizDetailViewerRole[keyof typeof StaffQuizDetailViewerRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StaffQuizDetailViewerRole = {
  player: 'player',
  staff: 'staff',
  featured_star: 'featured_star',
} as const;

export type StaffQuizDetailMyChoice = number | null;

export type StaffQuizDetailNextQuizId = string | null;

export type StaffQuizDetailMyDisputeAnyOfStatus = typeof StaffQuizDetailMyDisputeAnyOfStatus[keyof typeof StaffQuizDetailMyDisputeAnyOfStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StaffQuizDetailMyDisputeAnyOfStatus = {
  open: 'open',
  accepted: 'accepted',
  dismissed: 'dismissed',
} as const;

export type StaffQuizDetailMyDisputeAnyOfReply = string | null;

export type StaffQuizDetailMyDisputeAnyOf = {
  status: StaffQuizDetailMyDisputeAnyOfStatus;
  reply: StaffQuizDetailMyDisputeAnyOfReply;
};

export type StaffQuizDetailMyDispute = StaffQuizDetailMyDisputeAnyOf | null;

export interface StaffQuizDetail {
  id: string;
  status: QuizStatus;
  field: Field;
  question: string;
  options: string[];
  resolutionCriteria: string;
  revision: number;
  cover: StaffQuizDetailCover;
  featuredStar: StaffQuizDetailFeaturedStar;
  opensAt: string;
  closesAt: string;
  answerCount: number;
  answerDistribution: StaffQuizDetailAnswerDistribution;
  starAnswer: StaffQuizDetailStarAnswer;
  result: StaffQuizDetailResult;
  viewerRole: StaffQuizDetailViewerRole;
  myChoice: StaffQuizDetailMyChoice;
  myPoints: number;
  history: QuizHistoryEntry[];
  nextQuizId: StaffQuizDetailNextQuizId;
  myDispute: StaffQuizDetailMyDispute;
  openDisputeCount: number;
  isWordingFrozen: boolean;
}

export type StaffQuizPageNextCursor = string | null;

export interface StaffQuizPage {
  items: StaffQuiz[];
  nextCursor: StaffQuizPageNextCursor;
}

export type StaffQuizQueue = typeof StaffQuizQueue[keyof typeof StaffQuizQueue];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StaffQuizQueue = {
  attention: 'attention',
  live: 'live',
  draft: 'draft',
  decided: 'decided',
} as const;

export interface StaffQuizSummary {
  awaitingResultCount: number;
  disputedCount: number;
}

export type StarAvatarUrl = string | null;

export type StarPortraitUrl = string | null;

export interface Star {
  id: string;
  displayName: string;
  avatarUrl: StarAvatarUrl;
  portraitUrl: StarPortraitUrl;
  isStar: boolean;
  field: Field;
  occupation: string;
  bio: string;
  followerCount: number;
  isFollowing: boolean;
}

export type StarApplicationRejectionReason = string | null;

export interface StarApplication {
  field: Field;
  occupation: string;
  bio: string;
  status: StarStatus;
  rejectionReason: StarApplicationRejectionReason;
  appliedAt: string;
}

export interface StarApplicationInput {
  field: Field;
  /**
   * @minLength 1
   * @maxLength 30
   */
  occupation: string;
  /**
   * @minLength 1
   * @maxLength 300
   */
  bio: string;
  /**
   * @minItems 1
   * @maxItems 5
   */
  proofMediaIds: string[];
}

export interface StarBalance {
  id: string;
  star: UserSummary;
  earnedCents: number;
  paidOutCents: number;
  balanceCents: number;
}

export type StarBalancePageNextCursor = string | null;

export interface StarBalancePage {
  items: StarBalance[];
  nextCursor: StarBalancePageNextCursor;
}

export interface StarDetailsInput {
  field: Field;
  /**
   * @minLength 1
   * @maxLength 30
   */
  occupation: string;
  /**
   * @minLength 1
   * @maxLength 300
   */
  bio: string;
}

export type StarPageNextCursor = string | null;

export interface StarPage {
  items: Star[];
  nextCursor: StarPageNextCursor;
}

export type StarStatus = typeof StarStatus[keyof typeof StarStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StarStatus = {
  pending: 'pending',
  verified: 'verified',
  rejected: 'rejected',
} as const;

export interface SubmissionCounts {
  starApplicationCount: number;
  paidPostCount: number;
}

export type TextRule = typeof TextRule[keyof typeof TextRule];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TextRule = {
  grooming: 'grooming',
  threat: 'threat',
  self_harm_incitement: 'self_harm_incitement',
  slur: 'slur',
  sexual_solicitation: 'sexual_solicitation',
  scam: 'scam',
  private_information: 'private_information',
  off_platform_contact: 'off_platform_contact',
  blocked_term: 'blocked_term',
  insult: 'insult',
  profanity: 'profanity',
  classifier: 'classifier',
  self_harm: 'self_harm',
} as const;

export interface TextSample {
  /**
   * @minLength 1
   * @maxLength 2000
   */
  text: string;
}

export interface TextSpan {
  start: number;
  end: number;
}

export interface TextTerm {
  id: string;
  kind: TextTermKind;
  text: string;
  author: UserSummary;
  createdAt: string;
}

export interface TextTermInput {
  kind: TextTermKind;
  /**
   * @minLength 1
   * @maxLength 60
   */
  text: string;
}

export type TextTermKind = typeof TextTermKind[keyof typeof TextTermKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TextTermKind = {
  blocked: 'blocked',
  allowed: 'allowed',
} as const;

export type TextTermPageNextCursor = string | null;

export interface TextTermPage {
  items: TextTerm[];
  nextCursor: TextTermPageNextCursor;
}

export type TextVerdictResult = typeof TextVerdictResult[keyof typeof TextVerdictResult];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TextVerdictResult = {
  allow: 'allow',
  warn: 'warn',
  block: 'block',
} as const;

export interface TextVerdict {
  result: TextVerdictResult;
  rule?: TextRule;
  spans: TextSpan[];
  score: number;
}

export type TicketCheckedInAt = string | null;

export interface Ticket {
  code: string;
  checkedInAt: TicketCheckedInAt;
}

export interface TrackingInput {
  /**
   * @minLength 1
   * @maxLength 40
   */
  carrier: string;
  /**
   * @minLength 1
   * @maxLength 60
   */
  trackingNumber: string;
}

export type UploadDecisionOneOfStatus = typeof UploadDecisionOneOfStatus[keyof typeof UploadDecisionOneOfStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UploadDecisionOneOfStatus = {
  approved: 'approved',
} as const;

export type UploadDecisionOneOf = {
  status: UploadDecisionOneOfStatus;
};

export type UploadDecisionOneOfThreeStatus = typeof UploadDecisionOneOfThreeStatus[keyof typeof UploadDecisionOneOfThreeStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UploadDecisionOneOfThreeStatus = {
  rejected: 'rejected',
} as const;

export type UploadDecisionOneOfThree = {
  status: UploadDecisionOneOfThreeStatus;
  rejectionReason: UploadRejectionReason;
};

export type UploadDecision = UploadDecisionOneOf | UploadDecisionOneOfThree;

export type UploadRejectionReason = typeof UploadRejectionReason[keyof typeof UploadRejectionReason];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UploadRejectionReason = {
  nudity: 'nudity',
  violence: 'violence',
  harassment: 'harassment',
  scam: 'scam',
  other: 'other',
} as const;

export interface UserBlock {
  id: string;
  user: UserSummary;
  createdAt: string;
}

export type UserBlockPageNextCursor = string | null;

export interface UserBlockPage {
  items: UserBlock[];
  nextCursor: UserBlockPageNextCursor;
}

export interface UserModerationHistory {
  user: UserSummary;
  isStaff: boolean;
  createdAt: string;
  restrictions: AccountRestrictions;
  removalCount: number;
  upheldReportCount: number;
  dismissedReportCount: number;
  suggestedSanction: SanctionInput;
}

export type UserRecordRole = typeof UserRecordRole[keyof typeof UserRecordRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserRecordRole = {
  fan: 'fan',
  star: 'star',
  staff: 'staff',
} as const;

export type UserRecordAccountStatus = typeof UserRecordAccountStatus[keyof typeof UserRecordAccountStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserRecordAccountStatus = {
  active: 'active',
  suspended: 'suspended',
  banned: 'banned',
} as const;

export type UserRecordMaskedIdentifier = string | null;

export type UserRecordMutedUntil = string | null;

export type UserRecordDeletionRequestedAt = string | null;

export interface UserRecord {
  id: string;
  user: UserSummary;
  role: UserRecordRole;
  accountStatus: UserRecordAccountStatus;
  maskedIdentifier: UserRecordMaskedIdentifier;
  isMinor: boolean;
  mutedUntil: UserRecordMutedUntil;
  deletionRequestedAt: UserRecordDeletionRequestedAt;
  createdAt: string;
  openCaseCount: number;
  filedReportCount: number;
  upheldReportCount: number;
}

export type UserRecordPageNextCursor = string | null;

export interface UserRecordPage {
  items: UserRecord[];
  nextCursor: UserRecordPageNextCursor;
}

export type UserSummaryAvatarUrl = string | null;

export type UserSummaryPortraitUrl = string | null;

export interface UserSummary {
  id: string;
  displayName: string;
  avatarUrl: UserSummaryAvatarUrl;
  portraitUrl: UserSummaryPortraitUrl;
  isStar: boolean;
}

export interface Venue {
  name: string;
  address: string;
  timeZone: string;
  localStartAt: string;
}

export interface VerifyCodeInput {
  /**
   * @minLength 1
   * @maxLength 254
   */
  identifier: string;
  /** @pattern ^[A-Za-z0-9]{2,3}$ */
  region?: string;
  language?: Language;
  /** @pattern ^\d{6}$ */
  code: string;
  /**
   * @minLength 1
   * @maxLength 100
   */
  deviceName?: string;
}

export type Visibility = typeof Visibility[keyof typeof Visibility];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Visibility = {
  visible: 'visible',
  pending: 'pending',
  rejected: 'rejected',
  held: 'held',
  hidden: 'hidden',
  removed: 'removed',
  deleted: 'deleted',
} as const;

export type SubmitDeletionPageBody = {
  /**
   * @minLength 0
   * @maxLength 254
   */
  identifier: string;
  /**
   * @minLength 0
   * @maxLength 20
   */
  code?: string;
};

export type ListStarActivitiesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type SetActivityLikedBody = {
  isLiked: boolean;
};

export type ListCountriesParams = {
language: Language;
};

export type ListStaffShipmentsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
status: ShipmentQueue;
};

export type ListStaffAdsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListAuctionsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
filter: AuctionFilter;
starId?: string;
};

export type ListBidsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListOwnAuctionsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListAuditionsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
scope: ListAuditionsScope;
field?: Field;
};

export type ListAuditionsScope = typeof ListAuditionsScope[keyof typeof ListAuditionsScope];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListAuditionsScope = {
  current: 'current',
  entered: 'entered',
  completed: 'completed',
} as const;

export type ListAuditionSubmissionsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
decision: ListAuditionSubmissionsDecision;
};

export type ListAuditionSubmissionsDecision = typeof ListAuditionSubmissionsDecision[keyof typeof ListAuditionSubmissionsDecision];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListAuditionSubmissionsDecision = {
  undecided: 'undecided',
  shortlist: 'shortlist',
  eliminate: 'eliminate',
} as const;

export type ListBlocksParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListCallHostsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type SetCallSlotAlertBody = {
  isEnabled: boolean;
};

export type ListCallBookingsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListStudioCallSlotsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListTodayCallsParams = {
/**
 * @pattern ^[\w+\-/]{1,64}$
 */
timeZone: string;
};

export type VerifyReceiptBody = {
  /**
   * @minLength 1
   * @maxLength 100000
   */
  receipt: string;
};

export type ListTodayScheduleParams = {
/**
 * @pattern ^[\w+\-/]{1,64}$
 */
timeZone: string;
};

export type GetEarningsSummaryParams = {
period: EarningsPeriod;
/**
 * @minimum 0
 * @maximum 520
 */
periodOffset?: number | null;
/**
 * @pattern ^[\w+\-/]{1,64}$
 */
timeZone: string;
source?: ProductKind;
};

export type ListEarningsParams = {
period: EarningsPeriod;
/**
 * @minimum 0
 * @maximum 520
 */
periodOffset?: number | null;
/**
 * @pattern ^[\w+\-/]{1,64}$
 */
timeZone: string;
source?: ProductKind;
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ExportEarningsParams = {
period: EarningsPeriod;
/**
 * @minimum 0
 * @maximum 520
 */
periodOffset?: number | null;
/**
 * @pattern ^[\w+\-/]{1,64}$
 */
timeZone: string;
source?: ProductKind;
};

export type ListOwnPayoutsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListStarBalancesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
/**
 * @minLength 0
 * @maxLength 80
 */
search?: string;
};

export type ListStarPayoutsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListFanGroupsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
scope: ListFanGroupsScope;
};

export type ListFanGroupsScope = typeof ListFanGroupsScope[keyof typeof ListFanGroupsScope];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListFanGroupsScope = {
  joined: 'joined',
  other: 'other',
} as const;

export type ListGroupMutesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListGroupMessagesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListFeedParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListGreetingOrdersParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
starId: string;
};

export type ListStudioGreetingsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
state: ListStudioGreetingsState;
};

export type ListStudioGreetingsState = typeof ListStudioGreetingsState[keyof typeof ListStudioGreetingsState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListStudioGreetingsState = {
  open: 'open',
  closed: 'closed',
} as const;

export type SubmitGreetingVideoBody = {
  mediaId: string;
};

export type DeclineGreetingBody = {
  reason: GreetingDeclineReason;
};

export type ListGroupActivitiesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
groupId?: string;
period: ListGroupActivitiesPeriod;
};

export type ListGroupActivitiesPeriod = typeof ListGroupActivitiesPeriod[keyof typeof ListGroupActivitiesPeriod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListGroupActivitiesPeriod = {
  current: 'current',
  past: 'past',
} as const;

export type ListGroupEntriesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
order: ListGroupEntriesOrder;
};

export type ListGroupEntriesOrder = typeof ListGroupEntriesOrder[keyof typeof ListGroupEntriesOrder];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListGroupEntriesOrder = {
  top: 'top',
  newest: 'newest',
} as const;

export type ListSessionQuestionsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListCertificatesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type GetCertificateVerificationPageParams = {
/**
 * @minLength 0
 * @maxLength 40
 */
code?: string;
};

export type ListPurchasesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
filter?: PurchaseFilter;
};

export type GetLegalPageParams = {
language?: GetLegalPageLanguage;
};

export type GetLegalPageLanguage = typeof GetLegalPageLanguage[keyof typeof GetLegalPageLanguage];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetLegalPageLanguage = {
  en: 'en',
  es: 'es',
} as const;

export type ListMarketItemsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
sort?: MarketSort;
field?: Field;
starId?: string;
};

export type ListOwnMarketItemsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type UploadMediaBody = {
  purpose: MediaPurpose;
  file: Blob;
};

export type DownloadMediaFileParams = {
expires?: number | null;
signature?: string;
};

export type ListNotificationsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListAuditEntriesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
/**
 * @minLength 0
 * @maxLength 254
 */
search?: string;
/**
 * @pattern ^[a-z_]{1,40}$
 */
subject?: string;
};

export type SearchUsersParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
/**
 * @minLength 0
 * @maxLength 254
 */
search?: string;
};

export type GetModerationDashboardParams = {
/**
 * @minimum 1
 * @maximum 90
 */
dayCount?: number;
};

export type ListStarPaidPostsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListPendingPaidPostsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type DecidePaidPostBody = {
  submittedAt: string;
  approval: ApprovalInput;
};

export type ListQaMessagesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListQaInboxParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
state: ListQaInboxState;
};

export type ListQaInboxState = typeof ListQaInboxState[keyof typeof ListQaInboxState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListQaInboxState = {
  waiting: 'waiting',
  all: 'all',
} as const;

export type ListQuizzesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
status: ListQuizzesStatus;
field?: Field;
};

export type ListQuizzesStatus = typeof ListQuizzesStatus[keyof typeof ListQuizzesStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListQuizzesStatus = {
  open: 'open',
  locked: 'locked',
  decided: 'decided',
} as const;

export type ListAnsweredQuizzesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListLeaderboardEntriesParams = {
period?: QuizPeriodKind;
at?: string;
groupId?: string;
quizId?: string;
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type GetQuizStandingParams = {
period?: QuizPeriodKind;
at?: string;
groupId?: string;
quizId?: string;
};

export type GetQuizPeriodRangeParams = {
period?: QuizPeriodKind;
at?: string;
};

export type ListOwnQuizGroupsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListQuizGroupRankingsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
period?: QuizPeriodKind;
at?: string;
};

export type ListFeaturedQuizzesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListStaffQuizzesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
queue: StaffQuizQueue;
};

export type GetQuizCloseImpactParams = {
closesAt: string;
};

export type ListQuizDisputesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListCasesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
queue?: ReviewQueueName;
severity?: CaseSeverity;
};

export type ListLiveRoomsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListOwnDecisionsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListUserDecisionsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListHostedEventsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
scope?: ListHostedEventsScope;
period?: ListHostedEventsPeriod;
kind?: HostedEventKind;
starId?: string;
field?: Field;
};

export type ListHostedEventsScope = typeof ListHostedEventsScope[keyof typeof ListHostedEventsScope];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListHostedEventsScope = {
  listed: 'listed',
  booked: 'booked',
  hosted: 'hosted',
} as const;

export type ListHostedEventsPeriod = typeof ListHostedEventsPeriod[keyof typeof ListHostedEventsPeriod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListHostedEventsPeriod = {
  upcoming: 'upcoming',
  past: 'past',
} as const;

export type ListEventAttendeesParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type SetLanguageBody = {
  language: Language;
};

export type SetNotificationCategoryEnabledBody = {
  isEnabled: boolean;
};

export type ListSouvenirTermsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListSouvenirsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListSigningQueueParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListStaffSouvenirsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
queue: SouvenirQueue;
};

export type ListStarsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
field?: ListStarsField;
/**
 * @minLength 0
 * @maxLength 60
 */
search?: string;
isFollowing?: ListStarsIsFollowing;
};

export type ListStarsField = typeof ListStarsField[keyof typeof ListStarsField];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListStarsField = {
  music: 'music',
  sports: 'sports',
  acting: 'acting',
  cooking: 'cooking',
  other: 'other',
} as const;

export type ListStarsIsFollowing = typeof ListStarsIsFollowing[keyof typeof ListStarsIsFollowing];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListStarsIsFollowing = {
  true: 'true',
} as const;

export type ListPendingStarApplicationsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type ListTextTermsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
kind: TextTermKind;
};

export type ListPendingUploadsParams = {
/**
 * @maxLength 200
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 50
 */
limit?: number;
};

export type DecideUploadsBody = {
  /**
   * @minItems 1
   * @maxItems 50
   */
  mediaIds: string[];
  decision: UploadDecision;
};

