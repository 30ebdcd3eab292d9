import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '../../../../test/factories';
import { mockApi, renderScreen } from '../../../../test/renderScreen';
import { CodeScreen } from '../CodeScreen';

const renderCodeScreen = () =>
  renderScreen(<CodeScreen />, { params: { identifier: 'niamh@example.com' } });
const enterCode = (code: string) =>
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);

describe('CodeScreen', () => {
  it('sends a pasted code with a leading zero once', async () => {
    mockApi.onPost('/auth/verify').reply(200, { token: 'token-2', user: createAccount() });
    const { services } = renderCodeScreen();

    enterCode('012345');
    fireEvent.press(screen.getByRole('button', { name: 'Verify' }));

    await waitFor(() => expect(services.tokenStorage.setToken).toHaveBeenCalledWith('token-2'));
    expect(mockApi.history.post.map((request) => JSON.parse(request.data).code)).toEqual([
      '012345',
    ]);
  });

  it('says how many tries remain after a wrong code', async () => {
    mockApi
      .onPost('/auth/verify')
      .reply(401, { code: 'code_incorrect', message: '', details: { count: 4 } });
    renderCodeScreen();

    enterCode('111111');

    expect(
      await screen.findByText('That code isn’t right. You have 4 more tries.'),
    ).toBeOnTheScreen();
  });

  it('says how long sign-in is locked', async () => {
    mockApi
      .onPost('/auth/verify')
      .reply(429, { code: 'sign_in_locked', message: '', details: { retryAfterSeconds: 890 } });
    renderCodeScreen();

    enterCode('111111');

    expect(
      await screen.findByText('Too many wrong codes. Try again in 15 minutes.'),
    ).toBeOnTheScreen();
  });

  it('keeps the code for a retry when the server is unreachable', async () => {
    mockApi.onPost('/auth/verify').networkError();
    renderCodeScreen();

    enterCode('123456');

    await screen.findByText(/We can’t reach Footlight/);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
  });
});
