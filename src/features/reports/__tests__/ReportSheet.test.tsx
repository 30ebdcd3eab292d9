import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUserSummary } from '../../../../test/factories';
import { mockApi, renderScreen, setOnline } from '../../../../test/renderScreen';
import { openReportSheet } from '../reportStore';

function openSheet() {
  const onReported = jest.fn();
  renderScreen(<></>);
  act(() =>
    openReportSheet({
      targetType: 'activity',
      targetId: 'post-1',
      author: createUserSummary(),
      onReported,
    }),
  );
  return { onReported };
}

function sendReport() {
  fireEvent.press(screen.getByRole('radio', { name: 'Scam or spam' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

describe('the report sheet', () => {
  it('needs a category', () => {
    openSheet();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('blocks the author only when asked to', async () => {
    mockApi.onPost('/reports').reply(204);
    const { onReported } = openSheet();
    sendReport();
    await waitFor(() => expect(onReported).toHaveBeenCalled());
    expect(mockApi.history.put).toEqual([]);
  });

  it('completes the report when the block fails', async () => {
    mockApi.onPost('/reports').reply(204);
    mockApi.onPut('/blocks/star-1').reply(403, { code: 'cannot_block_staff', message: '' });
    const { onReported } = openSheet();
    fireEvent(screen.getByLabelText('Also block Lena'), 'valueChange', true);
    sendReport();
    await waitFor(() => expect(onReported).toHaveBeenCalled());
    expect(mockApi.history.put).toHaveLength(1);
  });

  it('keeps the note and names the cause when offline', async () => {
    openSheet();
    fireEvent.changeText(screen.getByLabelText('Add a note (optional)'), 'Fake tickets');
    setOnline(false);
    sendReport();
    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Fake tickets')).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });
});
