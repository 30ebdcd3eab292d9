import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/server.js';
import { createApiClient, createFan } from '../../../test/users.js';
import { createAuthSession } from '../auth/sessions.js';

const server = await startTestServer();

async function createFanWithTablet() {
  const fan = await createFan(server);
  const tabletApi = createApiClient(
    server,
    await createAuthSession(server.context, fan.id, 'Tablet'),
  );
  const tablet = (await fan.api.get('/me/devices')).body.find(
    (device: { isCurrent: boolean }) => !device.isCurrent,
  );
  return { fan, tabletApi, tablet };
}

describe('signed-in devices', () => {
  it('signs out another device of the account', async () => {
    const { fan, tabletApi, tablet } = await createFanWithTablet();

    await fan.api.delete(`/me/devices/${tablet.id}`);

    expect((await tabletApi.get('/me')).status).toBe(401);
  });

  it('does not sign out the device of another user', async () => {
    const { tabletApi, tablet } = await createFanWithTablet();

    await (await createFan(server)).api.delete(`/me/devices/${tablet.id}`);

    expect((await tabletApi.get('/me')).status).toBe(200);
  });
});
