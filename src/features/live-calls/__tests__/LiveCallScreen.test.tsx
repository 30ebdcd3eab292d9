import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { LiveCall } from '@/api/generated/api.schemas';
import { createUserSummary } from '../../../../test/factories';
import { createFakeRoomClient, createStubParticipant } from '../../../../test/fakeRoomClient';
import { createFakeServices } from '../../../../test/fakeServices';
import { mockApi, renderScreen } from '../../../../test/renderScreen';
import { LiveCallScreen } from '../LiveCallScreen';

const star = createUserSummary();
const getTimeAfter = (seconds: number) => new Date(Date.now() + seconds * 1000).toISOString();

function renderCall(overrides: Partial<LiveCall> = {}, services = createFakeServices()) {
  const call: LiveCall = {
    slotId: 'slot-1',
    side: 'fan',
    status: 'waiting',
    partner: star,
    partnerStatus: 'connected',
    lobbyOpensAt: getTimeAfter(-300),
    startAt: getTimeAfter(300),
    absenceDeadline: getTimeAfter(600),
    lengthMs: 600_000,
    remainingMs: 600_000,
    endsAt: null,
    namePronunciation: '',
    note: '',
    excludedTopics: [],
    extraMinutes: 0,
    canAddMinute: false,
    topicPromptAt: null,
    photo: { status: 'none', isOwnRequest: false, dueAt: null },
    nextCall: null,
    ...overrides,
  };
  mockApi.onGet('/calls/slot-1/live').reply(200, call);
  mockApi.onPost(/^\/calls\/slot-1\/(lobby|hang-up)$/).reply(204);
  const room = createFakeRoomClient({ publishers: [createStubParticipant(star)] });
  renderScreen(room.provideTo(<LiveCallScreen />), { params: { slotId: 'slot-1' }, services });
  return { room, services };
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(() => Promise.resolve(fireEvent.press(button)));
}

describe('lobby', () => {
  it('asks for no device before it opens', async () => {
    const { services } = renderCall({ lobbyOpensAt: getTimeAfter(600) });
    await screen.findByText('The lobby isn’t open yet');
    expect(services.webRtc.openDevice).not.toHaveBeenCalled();
  });

  it('explains a denied camera and retries after the settings', async () => {
    const services = createFakeServices();
    jest.mocked(services.webRtc.openDevice).mockResolvedValue('denied');
    renderCall({}, services);
    await screen.findByText('Footlight can’t use your camera or microphone');
    jest.mocked(services.webRtc.openDevice).mockResolvedValue({ id: 'track', enabled: true });

    await pressButton('Open settings');

    expect(await screen.findByTestId('local-video')).toBeTruthy();
    expect(services.webRtc.openSettings).toHaveBeenCalled();
  });

  it.each([
    ['waits for a tap five minutes before the start', 300, false],
    ['is ready by itself seconds before the start', 5, true],
    ['waits for a tap when entered after the start', -10, false],
  ])('%s', async (_description, seconds, isReady) => {
    const { room } = renderCall({ startAt: getTimeAfter(seconds) });
    await waitFor(() => expect(room.client.join).toHaveBeenCalledWith('slot-1'));
    expect(room.client.setLocalInput).toHaveBeenLastCalledWith(
      expect.objectContaining({ isReady }),
    );
  });
});

describe('call', () => {
  const runningCall = { status: 'running', endsAt: getTimeAfter(400) } as const;

  it('shows the time at which the clock paused', async () => {
    renderCall({ ...runningCall, status: 'paused', remainingMs: 98_000 });
    expect(await screen.findByText('1:38')).toBeTruthy();
  });

  it('ends the call even when the report is refused', async () => {
    const { room } = renderCall(runningCall);
    mockApi.onPost('/reports').reply(429, { code: 'rate_limited', message: 'limit' });
    await screen.findByTestId('remote-video');

    await pressButton('Safety');
    await pressButton('Harassment or hate');

    expect(room.client.leave).toHaveBeenCalled();
    await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/calls/slot-1/summary'));
    expect(mockApi.history.post.at(-1)?.url).toBe('/calls/slot-1/hang-up');
  });

  it('offers to take the call back from a second device', async () => {
    const { room } = renderCall(runningCall);
    await screen.findByTestId('remote-video');
    room.endRoom('replaced');

    await pressButton('Continue here');

    expect(await screen.findByTestId('remote-video')).toBeTruthy();
  });
});
