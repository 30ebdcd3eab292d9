import type { AppContext } from '../../context.js';
import type { ContentType, Visibility } from '../visibility/schemas.js';

export interface ContentRecord {
  authorId: string;
  text: string;
  mediaIds: string[];
  visibility: Visibility;
  /** The app route that shows the item. */
  path: string;
  /** Where it appeared, such as a fan group's name. */
  locationName?: string;
  /** How many people can see it; orders the review queue. */
  audienceCount?: number;
  /** The item and its neighboring messages, oldest first, for the reviewer. */
  surroundingMessages?: { id: string; authorId: string; text: string; createdAt: Date }[];
}

export interface ReportEvent {
  targetId: string;
  reporterId: string;
}

/** How reports, review and the upload queue reach one type of a product's content. */
export interface ContentHandler {
  /**
   * Returns the item in any visibility, `deleted` included. With `reporterId`, returns `undefined`
   * when that user never had access to it; for a call, the author is the other participant.
   */
  findContent: (
    context: AppContext,
    id: string,
    reporterId?: string,
  ) => Promise<ContentRecord | undefined>;
  /**
   * Stores the visibility and applies its consequences, such as a live event or, for `removed`,
   * refunds. Absent for content that is never hidden as a whole, such as a profile or a call.
   */
  setVisibility?: (context: AppContext, id: string, visibility: Visibility) => Promise<void>;
  /** Replaces the default, which moves a `pending` item to `visible` or `rejected`. */
  onMediaDecided?: (context: AppContext, id: string, mediaId: string) => Promise<void>;
  /** Runs before the report's snapshot is taken. */
  onReported?: (context: AppContext, event: ReportEvent) => Promise<void>;
  /** Runs once per report when the decision on it is final. */
  onReportDecided?: (
    context: AppContext,
    event: ReportEvent & { isUpheld: boolean },
  ) => Promise<void>;
}

export type ContentHandlers<Type extends ContentType = ContentType> = Record<Type, ContentHandler>;
