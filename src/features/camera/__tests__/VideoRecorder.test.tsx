import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { RECORDED_FILE } from '../../../../test/fakeCamera';
import { createFakeServices } from '../../../../test/fakeServices';
import { renderScreen } from '../../../../test/renderScreen';
import { VideoRecorder } from '../VideoRecorder';

function renderRecorder(services = createFakeServices()) {
  const onConfirm = jest.fn();
  renderScreen(
    <VideoRecorder
      title="Record"
      maxSeconds={60}
      confirmLabel="Use this video"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
    { services },
  );
  return onConfirm;
}

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

describe('VideoRecorder', () => {
  it('hands over a recording only when it is confirmed', async () => {
    const onConfirm = renderRecorder();
    await pressButton('Start recording');
    await pressButton('Stop recording');
    await pressButton('Retake');
    await pressButton('Start recording');
    await pressButton('Stop recording');

    await pressButton('Use this video');

    expect(onConfirm.mock.calls).toEqual([[{ ...RECORDED_FILE, kind: 'video' }]]);
  });

  it('explains a denied microphone and links to the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const services = createFakeServices();
    jest.mocked(services.camera.requestPermissions).mockResolvedValue('microphone_denied');
    renderRecorder(services);

    await pressButton('Open settings');

    expect(screen.getByText('Allow the microphone')).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalled();
  });
});
