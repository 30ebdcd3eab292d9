import { randomUUID } from 'node:crypto';
import type { UserOverrides } from '../dev/factories.js';
import type { TestServer } from './server.js';
import { createFan, createStar, type TestUser } from './users.js';

/** Returns the star, whose id is also the id of the group. */
export async function createGroup(server: TestServer): Promise<TestUser> {
  const star = await createStar(server);
  await server.runJobs();
  return star;
}

export async function createMember(
  server: TestServer,
  groupId: string,
  overrides?: UserOverrides,
): Promise<TestUser> {
  const fan = await createFan(server, overrides);
  await fan.api.put(`/groups/${groupId}/membership`).expect(204);
  return fan;
}

export function putMessage(sender: TestUser, groupId: string, body: object, id = randomUUID()) {
  return sender.api.put(`/groups/${groupId}/messages/${id}`).send(body);
}

/** Returns the id of the message. */
export async function sendMessage(
  sender: TestUser,
  groupId: string,
  text: string,
  options: { replyToId?: string; sendAnyway?: boolean } = {},
): Promise<string> {
  return (await putMessage(sender, groupId, { text, ...options }).expect(200)).body.id;
}

/** Newest first. */
export async function listMessageTexts(viewer: TestUser, groupId: string): Promise<string[]> {
  const response = await viewer.api.get(`/groups/${groupId}/messages`).expect(200);
  return response.body.items.map((message: { text: string }) => message.text);
}
