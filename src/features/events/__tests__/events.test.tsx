import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import type { LearningSession } from '@/api/generated/api.schemas';
import { createPage, createUserSummary } from '../../../../test/factories';
import { createFakeRoomClient, createStubParticipant } from '../../../../test/fakeRoomClient';
import { mockApi, renderScreen, setOnline } from '../../../../test/renderScreen';
import { CheckInScreen } from '../CheckInScreen';
import { SessionRoomScreen } from '../room/SessionRoomScreen';
import { SessionScreen } from '../SessionScreen';

const mockRequestPermission = jest.fn();
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [null, mockRequestPermission],
}));

const star = createUserSummary();
const params = { sessionId: 'event-1', meetupId: 'event-1' };
const getTimeInHours = (hours: number) => new Date(Date.now() + hours * 3600_000).toISOString();

function mockSession(overrides: Partial<LearningSession> = {}, startsInHours = 48) {
  const session: LearningSession = {
    id: 'event-1',
    kind: 'session',
    mode: 'online',
    star,
    field: 'music',
    occupation: 'Singer',
    title: 'Write a chorus',
    description: '',
    objectives: [],
    cover: null,
    venue: null,
    visibility: 'visible',
    status: 'scheduled',
    cancellationCause: null,
    roomOpensAt: getTimeInHours(startsInHours - 1 / 6),
    startAt: getTimeInHours(startsInHours),
    endAt: getTimeInHours(startsInHours + 1),
    durationMin: 60,
    requiredSeconds: 2880,
    priceCents: 2499,
    capacity: 40,
    availableCount: 6,
    taughtCount: 0,
    hasSeat: false,
    seat: null,
    ...overrides,
  };
  mockApi.onGet('/sessions/event-1').reply(200, session);
}

describe('the class screen', () => {
  it('disables buying when no seat is left', async () => {
    mockSession({ availableCount: 0 });
    renderScreen(<SessionScreen />, { params });

    expect(await screen.findByRole('button', { name: 'Sold out' })).toBeDisabled();
  });

  it('disables buying while offline', async () => {
    mockSession();
    renderScreen(<SessionScreen />, { params });
    await screen.findByText('6 seats left');

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Save my seat' })).toBeDisabled();
  });

  it('says before a late cancellation that it is not refunded', async () => {
    mockSession({ hasSeat: true }, 23);
    renderScreen(<SessionScreen />, { params });

    fireEvent.press(await screen.findByRole('button', { name: 'More options' }));
    fireEvent.press(await screen.findByText('Cancel my booking'));

    expect(await screen.findByText(/the \$24\.99 you paid isn’t refunded/)).toBeOnTheScreen();
  });

  it('does not round attendance up to the required minutes', async () => {
    const seat = { attendedSeconds: 2879, hasPublishRequest: false, certificateId: null };
    mockSession({ status: 'ended', hasSeat: true, seat }, -2);
    renderScreen(<SessionScreen />, { params });

    expect(await screen.findByText('Attended 47 of 60 minutes')).toBeOnTheScreen();
    expect(screen.getByText('A certificate needs 48 minutes.')).toBeOnTheScreen();
  });
});

describe('the class room', () => {
  beforeEach(() => {
    mockSession({ status: 'live', hasSeat: true }, 0);
    mockApi.onPost('/events/event-1/room-entry').reply(204);
    mockApi.onGet('/sessions/event-1/questions').reply(200, createPage([]));
  });

  it('offers a minor questions but not the stage', async () => {
    const room = createFakeRoomClient({
      role: 'viewer',
      isForwarding: true,
      publishers: [createStubParticipant(star)],
    });
    renderScreen(room.provideTo(<SessionRoomScreen />), { params, account: { isAdult: false } });

    expect(await screen.findByRole('button', { name: 'Ask Lena' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Raise hand' })).toBeNull();
  });

  it('warns the star that ending early refunds everyone', async () => {
    mockApi
      .onGet('/studio/events/event-1/roster')
      .reply(200, { participants: [], remainingRequiredSeconds: 61 });
    renderScreen(createFakeRoomClient().provideTo(<SessionRoomScreen />), {
      params,
      account: { ...star, role: 'star' },
    });

    fireEvent.press(await screen.findByRole('button', { name: 'End' }));

    expect(await screen.findByText(/refunds everyone\. Stay 2 more minutes/)).toBeOnTheScreen();
  });
});

describe('the ticket scanner', () => {
  async function startScanning(granted: boolean) {
    mockRequestPermission.mockResolvedValue({ granted });
    mockApi.onGet('/meetups/event-1/check-ins').reply(200, { checkedInCount: 0, ticketCount: 3 });
    renderScreen(<CheckInScreen />, { params });
    await fireEventAsync.press(await screen.findByRole('button', { name: 'Scan tickets' }));
  }

  it('checks a ticket in once while it stays in front of the camera', async () => {
    const attendee = createUserSummary({ displayName: 'Ada Byrne' });
    mockApi
      .onPost('/meetups/event-1/check-ins')
      .reply(200, { attendee, checkedInAt: getTimeInHours(0) });
    await startScanning(true);
    const camera = await screen.findByTestId('ticket-camera');

    await fireEventAsync(camera, 'barcodeScanned', { data: '7K2M-94QD' });
    await screen.findByText('Ada Byrne is in');
    await fireEventAsync(camera, 'barcodeScanned', { data: '7K2M-94QD' });

    await screen.findByRole('button', { name: 'Check in', busy: false });
    expect(mockApi.history.post).toHaveLength(1);
  });

  it('explains a denied camera and links to the settings', async () => {
    await startScanning(false);

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});
