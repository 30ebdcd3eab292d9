import supertest from 'supertest';
import { createUser, type UserKind, type UserOverrides } from '../dev/factories.js';
import { createAuthSession } from '../src/features/auth/sessions.js';
import type { TestServer } from './server.js';

export type TestUser = Awaited<ReturnType<typeof createSignedInUser>>;

export function createApiClient(server: TestServer, token: string) {
  return supertest.agent(server.url).auth(token, { type: 'bearer' });
}

async function createSignedInUser(server: TestServer, kind: UserKind, overrides?: UserOverrides) {
  const user = await createUser(server.context, kind, overrides);
  const token = await createAuthSession(server.context, user.id);
  return { ...user, token, api: createApiClient(server, token) };
}

export const createFan = (server: TestServer, overrides?: UserOverrides) =>
  createSignedInUser(server, 'fan', overrides);
export const createStar = (server: TestServer, overrides?: UserOverrides) =>
  createSignedInUser(server, 'star', overrides);
export const createApplicant = (server: TestServer, overrides?: UserOverrides) =>
  createSignedInUser(server, 'applicant', overrides);
export const createStaff = (server: TestServer, overrides?: UserOverrides) =>
  createSignedInUser(server, 'staff', overrides);
