import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FanGroup, GroupMessage } from '@/api/generated/api.schemas';
import { createPage, createUserSummary } from '../../../../test/factories';
import { emitRealtimeEvent, mockApi, renderScreen, setOnline } from '../../../../test/renderScreen';
import { GroupScreen } from '../GroupScreen';

const GROUP_PATH = '/groups/star-1';
const CHANNEL = 'group:star-1';
const MESSAGE_PATH = /\/messages\/[^/]+$/;
const viewer = createUserSummary({ id: 'fan-1', displayName: 'Niamh Carter', isStar: false });

function createMessage(overrides: Partial<GroupMessage> = {}): GroupMessage {
  return {
    id: 'message-1',
    sender: createUserSummary({ id: 'fan-2', displayName: 'Tomas Berg', isStar: false }),
    text: 'Who is going?',
    replyToId: null,
    quote: null,
    reactionCounts: [],
    ownReactions: [],
    visibility: 'visible',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

async function renderChat(overrides: Partial<FanGroup> = {}, messages = [createMessage()]) {
  mockApi.onGet(GROUP_PATH).reply(200, {
    id: 'star-1',
    name: 'The Night Drivers',
    star: createUserSummary(),
    memberCount: 2,
    slowModeSeconds: 0,
    isRaidModeOn: false,
    role: 'member',
    mutedUntil: null,
    isHeldByRaidMode: false,
    unreadCount: 0,
    lastMessage: null,
    ...overrides,
  } satisfies FanGroup);
  mockApi.onGet(`${GROUP_PATH}/messages`).reply(200, createPage(messages));
  renderScreen(<GroupScreen />, { params: { starId: 'star-1' } });
  await screen.findByText('Who is going?');
}

const getInput = () => screen.getByLabelText('Message the group');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });
const listSendRequests = () => mockApi.history.put.filter(({ url = '' }) => MESSAGE_PATH.test(url));

function sendText(text: string) {
  fireEvent.changeText(getInput(), text);
  fireEvent.press(getSendButton());
}

describe('GroupScreen', () => {
  it('retries a failed message with the same id', async () => {
    await renderChat();
    mockApi.onPut(MESSAGE_PATH).networkError();
    sendText('Me!');
    fireEvent.press(await screen.findByText('Not sent. Try again'));

    await waitFor(() => expect(listSendRequests()).toHaveLength(2));
    const [first, second] = listSendRequests();
    expect(second?.url).toBe(first?.url);
    await screen.findByText('Not sent. Try again');
  });

  it('returns a refused message to the input', async () => {
    await renderChat();
    mockApi.onPut(MESSAGE_PATH).reply(429, { code: 'message_repeated', message: '' });
    sendText('Encore');

    await waitFor(() => expect(getInput()).toHaveDisplayValue('Encore'));
    expect(screen.queryByText('Not sent. Try again')).toBeNull();
  });

  it('keeps the draft and sends nothing while offline', async () => {
    await renderChat();
    setOnline(false);
    sendText('Later');

    expect(getInput()).toHaveDisplayValue('Later');
    expect(listSendRequests()).toEqual([]);
  });

  it('removes a withdrawn message and its quote in replies', async () => {
    await renderChat();
    const reply = createMessage({ id: 'message-2', text: 'I am', replyToId: 'message-1' });
    emitRealtimeEvent({ type: 'message', channel: CHANNEL, message: reply });
    await waitFor(() => expect(screen.getAllByText('Who is going?')).toHaveLength(2));
    emitRealtimeEvent({
      type: 'group_message_withdrawn',
      channel: CHANNEL,
      messageId: 'message-1',
    });

    await screen.findByText('This message isn’t available');
    expect(screen.queryByText('Who is going?')).toBeNull();
  });

  it('disables sending until the slow mode interval has passed', async () => {
    await renderChat({ slowModeSeconds: 300 }, [createMessage({ sender: viewer })]);
    fireEvent.changeText(getInput(), 'Again');

    expect(getSendButton()).toBeDisabled();
    expect(screen.getByText(/You can send again in/)).toBeOnTheScreen();
  });
});
