import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount, createPage, createUserSummary } from '../../../../test/factories';
import { mockApi, renderScreen, setOnline } from '../../../../test/renderScreen';
import { QaThreadScreen } from '../QaThreadScreen';

async function typeQuestion() {
  const thread = { id: 'thread-1', star: createUserSummary(), fan: createAccount() };
  mockApi.onGet('/qa-threads/thread-1').reply(200, { ...thread, remaining: 3, total: 3 });
  mockApi.onGet('/qa-threads/thread-1/messages').reply(200, createPage([]));
  renderScreen(<QaThreadScreen />, { params: { threadId: 'thread-1' } });
  await screen.findByText('No questions yet');
  fireEvent.changeText(screen.getByLabelText('Ask a question'), 'Favorite song?');
}

const pressSend = async () =>
  fireEvent.press(await screen.findByRole('button', { name: 'Send', disabled: false }));

describe('QaThreadScreen', () => {
  it('resends a question under the same id after a lost response', async () => {
    mockApi.onPut().networkErrorOnce().onPut().reply(200, {});
    await typeQuestion();
    await pressSend();
    await screen.findByText(/We can’t reach Footlight/);

    await pressSend();

    await waitFor(() => expect(screen.getByLabelText('Ask a question')).toHaveDisplayValue(''));
    const [firstUrl, secondUrl] = mockApi.history.put.map(({ url }) => url);
    expect(secondUrl).toBe(firstUrl);
  });

  it('keeps the draft and disables sending while offline', async () => {
    await typeQuestion();

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText('Ask a question')).toHaveDisplayValue('Favorite song?');
  });
});
