export const MEDIA_KINDS = ['image', 'video'] as const;
export const MEDIA_STATUSES = ['processing', 'pending_review', 'approved', 'rejected'] as const;
export const MEDIA_PURPOSES = [
  'activity',
  'paid_post',
  'avatar',
  'proof',
  'cover',
  'greeting',
  'call_photo',
  'call_evidence',
  'shop_item',
  'souvenir',
  'audition',
  'group_entry',
  'ad',
] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

interface PurposePolicy {
  kinds: MediaKind[];
  /** Who may upload it. The server itself creates media whose list is empty. */
  roles: ('fan' | 'star' | 'staff')[];
  /** Whether an approved file is served without a signature. */
  isPublic: boolean;
  /**
   * - `queue`: staff approve it in the upload queue.
   * - `with_content`: staff decide it together with the item that uses it.
   * - `if_flagged`: it enters the upload queue only when the automated check flags it.
   */
  review: 'queue' | 'with_content' | 'if_flagged';
}

const ANY_ROLE: PurposePolicy['roles'] = ['fan', 'star', 'staff'];

export const PURPOSE_POLICIES: Record<MediaPurpose, PurposePolicy> = {
  activity: { kinds: ['image', 'video'], roles: ['star'], isPublic: true, review: 'queue' },
  paid_post: { kinds: ['image'], roles: ['star'], isPublic: false, review: 'with_content' },
  avatar: { kinds: ['image'], roles: ANY_ROLE, isPublic: true, review: 'queue' },
  proof: { kinds: ['image'], roles: ['fan'], isPublic: false, review: 'with_content' },
  cover: { kinds: ['image'], roles: ['star', 'staff'], isPublic: true, review: 'queue' },
  greeting: { kinds: ['video'], roles: ['star'], isPublic: false, review: 'queue' },
  call_photo: { kinds: ['image'], roles: [], isPublic: false, review: 'if_flagged' },
  call_evidence: { kinds: ['image'], roles: [], isPublic: false, review: 'with_content' },
  shop_item: { kinds: ['image'], roles: ['star'], isPublic: true, review: 'queue' },
  souvenir: { kinds: ['image'], roles: ANY_ROLE, isPublic: false, review: 'queue' },
  audition: { kinds: ['video'], roles: ['fan', 'star'], isPublic: false, review: 'queue' },
  group_entry: { kinds: ['image'], roles: ['fan', 'star'], isPublic: true, review: 'queue' },
  ad: { kinds: ['image'], roles: ['staff'], isPublic: true, review: 'queue' },
};
