import { describe, expect, it } from 'vitest';
import { listNotificationTypes } from '../../../test/inbox.js';
import { startTestServer } from '../../../test/server.js';
import { connectSocket } from '../../../test/socket.js';
import { createFan, type TestUser } from '../../../test/users.js';
import { addMilliseconds, HOUR_MS } from '../../lib/time.js';
import {
  cancelReminders,
  notifyUsers,
  scheduleReminder,
  type NotificationInput,
} from './service.js';

const server = await startTestServer();

const INPUT: NotificationInput = {
  kind: { type: 'calls.reminder', category: 'bookings' },
  path: '/',
};

const notifyUser = (user: TestUser) => notifyUsers(server.context, [user.id], INPUT);
const remindInOneHour = (user: TestUser) =>
  scheduleReminder(server.context, [user.id], {
    ...INPUT,
    reminderKey: user.id,
    deliverAt: addMilliseconds(new Date(), HOUR_MS),
  });
const getSummary = async (user: TestUser) => (await user.api.get('/notifications/summary')).body;
const disableBookings = (user: TestUser) =>
  user.api.put('/me/notification-settings/bookings').send({ isEnabled: false }).expect(200);

describe('notifications', () => {
  it('reaches an open socket', async () => {
    const fan = await createFan(server);
    const socket = await connectSocket(server, fan);

    await notifyUser(fan);

    expect((await socket.waitForEvent('notification')).notification.type).toBe('calls.reminder');
  });

  it('is absent from the inbox of another user', async () => {
    await notifyUser(await createFan(server));

    expect(await listNotificationTypes(await createFan(server))).toEqual([]);
  });

  it('counts only notifications after the last read', async () => {
    const fan = await createFan(server);
    await notifyUser(fan);
    await fan.api.post('/notifications/read');

    await notifyUser(fan);

    expect((await getSummary(fan)).unreadCount).toBe(1);
  });

  it('omits a category that is switched off', async () => {
    const fan = await createFan(server);
    await disableBookings(fan);

    await notifyUser(fan);

    expect(await listNotificationTypes(fan)).toEqual([]);
  });

  it('does not allow the category account to be switched off', async () => {
    const fan = await createFan(server);

    expect(
      (await fan.api.put('/me/notification-settings/account').send({ isEnabled: false })).status,
    ).toBe(400);
  });
});

describe('reminders', () => {
  it('is listed for the device, and not counted, before it is due', async () => {
    const fan = await createFan(server);

    await remindInOneHour(fan);

    expect(await getSummary(fan)).toMatchObject({
      unreadCount: 0,
      upcomingReminders: [{ isReminder: true }],
    });
  });

  it('enters the inbox when it is due', async () => {
    const fan = await createFan(server);
    await remindInOneHour(fan);

    await server.advanceTime(HOUR_MS);

    expect(await listNotificationTypes(fan)).toEqual(['calls.reminder']);
  });

  it('never arrives after it is cancelled', async () => {
    const fan = await createFan(server);
    await remindInOneHour(fan);

    await cancelReminders(server.context, fan.id);
    await server.advanceTime(HOUR_MS);

    expect(await listNotificationTypes(fan)).toEqual([]);
  });

  it('is not scheduled on the device when its category is switched off', async () => {
    const fan = await createFan(server);
    await remindInOneHour(fan);

    await disableBookings(fan);

    expect((await getSummary(fan)).upcomingReminders).toEqual([]);
  });
});
