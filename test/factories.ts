import type { Account, UserSummary } from '@/api/generated/api.schemas';

export function createUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return {
    id: 'star-1',
    displayName: 'Lena Marlowe',
    avatarUrl: null,
    portraitUrl: null,
    isStar: true,
    ...overrides,
  };
}

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    ...createUserSummary({ id: 'fan-1', displayName: 'Niamh Carter', isStar: false }),
    role: 'fan',
    email: 'niamh@example.com',
    phone: null,
    language: 'en',
    isOnboarded: true,
    isAdult: true,
    isAvatarInReview: false,
    starStatus: null,
    accountStatus: 'active',
    mutedUntil: null,
    deletionRequestedAt: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    currency: 'USD',
    ...overrides,
  };
}

export const createPage = <Item>(items: Item[]) => ({ items, nextCursor: null });
