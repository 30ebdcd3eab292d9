import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { ApiError } from '@/api/ApiError';
import { requestTextDecision } from '@/stores/textWarningStore';
import { renderScreen } from '../../../../test/renderScreen';

function openPrompt(code: string, details: Record<string, unknown>) {
  const onDecision = jest.fn();
  renderScreen(<View />);
  act(
    () =>
      void requestTextDecision(new ApiError(422, { code, message: '', details })).then(onDecision),
  );
  return onDecision;
}

const pressButton = (name: string) =>
  act(() => Promise.resolve(fireEvent.press(screen.getByRole('button', { name }))));

describe('TextWarningPrompt', () => {
  it('underlines only the words that a rule matched', () => {
    openPrompt('text_warning', {
      rule: 'insult',
      text: 'honestly your voice is a joke',
      spans: [{ start: 9, end: 29 }],
    });
    expect(screen.getByText('your voice is a joke')).toHaveStyle({
      textDecorationLine: 'underline',
    });
  });

  it('lets the author send warned text anyway', async () => {
    const onDecision = openPrompt('text_warning', { rule: 'classifier', canSendAnyway: true });
    await pressButton('Send anyway');
    expect(onDecision).toHaveBeenCalledWith('send');
  });

  it('names the rule of blocked text and offers no way to send it', () => {
    openPrompt('text_blocked', { rule: 'threat', canSendAnyway: false });
    expect(screen.getByText(/Rule 3: no threats/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send anyway' })).toBeNull();
  });

  it('offers support in place of a warning to an author who writes of self-harm', () => {
    openPrompt('text_warning', { rule: 'self_harm', canSendAnyway: true });
    expect(screen.getByRole('button', { name: 'Find a helpline' })).toBeOnTheScreen();
    expect(screen.queryByText('This may hurt')).toBeNull();
  });
});
