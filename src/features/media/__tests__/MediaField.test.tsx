import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from '@/components/ui/Button';
import { mockApi, renderScreen } from '../../../../test/renderScreen';
import { MediaField } from '../components/MediaField';
import { useMediaUploads } from '../hooks/useMediaUploads';

function UploadForm() {
  const uploads = useMediaUploads({ purpose: 'activity' });
  return (
    <>
      <MediaField uploads={uploads} />
      <Button
        label="Pick"
        onPress={() =>
          uploads.addFile({ kind: 'image', uri: 'file:///photo.jpg', mimeType: 'image/jpeg' })
        }
      />
    </>
  );
}

function pickFile() {
  renderScreen(<UploadForm />);
  fireEvent.press(screen.getByRole('button', { name: 'Pick' }));
}

describe('MediaField', () => {
  it.each([
    [413, 'file_too_large', /over 25 MB/],
    [415, 'file_type_unsupported', /Use a JPEG/],
  ])('shows the reason for status %i', async (status, code, expectedText) => {
    mockApi.onPost('/media').reply(status, { code, message: '', details: { maxMegabytes: 25 } });

    pickFile();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('uploads the same file again on retry', async () => {
    mockApi.onPost('/media').networkErrorOnce().onPost('/media').reply(201, { id: 'media-1' });
    pickFile();

    fireEvent.press(await screen.findByRole('button', { name: 'Retry upload' }));

    await waitFor(() => expect(mockApi.history.post).toHaveLength(2));
    expect(await screen.findByRole('button', { name: 'Remove file' })).toBeOnTheScreen();
  });

  it('aborts the request on cancel', async () => {
    mockApi.onPost('/media').reply(() => new Promise(() => undefined));
    pickFile();
    await waitFor(() => expect(mockApi.history.post).toHaveLength(1));

    fireEvent.press(screen.getByRole('button', { name: 'Cancel upload' }));

    expect(mockApi.history.post[0]?.signal?.aborted).toBe(true);
  });
});
