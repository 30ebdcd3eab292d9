import type { NotificationKind } from '../notifications/service.js';

export const getAuditionPath = (auditionId: string) => `/auditions/${auditionId}`;

export const auditionNotifications = {
  shortlisted: { type: 'auditions.shortlisted', category: 'auditions' },
  eliminated: { type: 'auditions.eliminated', category: 'auditions' },
  winner: { type: 'auditions.won', category: 'auditions' },
  cancelled: { type: 'auditions.cancelled', category: 'auditions' },
} satisfies Record<string, NotificationKind>;
