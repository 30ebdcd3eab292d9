import type { TestUser } from './users.js';

/** The types of the notifications in the user's inbox, the newest first. */
export async function listNotificationTypes(user: TestUser): Promise<string[]> {
  const response = await user.api.get('/notifications').expect(200);
  return response.body.items.map(({ type }: { type: string }) => type);
}
