import { fireEvent, screen } from '@testing-library/react-native';
import { mockApi, renderScreen } from '../../../../test/renderScreen';
import { UploadQueueScreen } from '../UploadQueueScreen';

const createUpload = (id: string, isFlagged: boolean) => ({
  id,
  isFlagged,
  purpose: 'activity',
  nudityScore: isFlagged ? 0.6 : 0,
  textRule: null,
  owner: { displayName: 'Lena' },
  createdAt: '2027-01-11T10:00:00Z',
  asset: {
    kind: 'image',
    url: `/${id}/large.jpg`,
    smallUrl: `/${id}/small.webp`,
    blurredUrl: `/${id}/blurred.webp`,
  },
});

const listImagePaths = () =>
  screen.UNSAFE_root.findAll((node) => typeof node.props.url === 'string').map(
    (node) => node.props.url,
  );

beforeEach(() => {
  mockApi.onGet('/staff/uploads').reply(200, {
    items: [createUpload('flagged', true), createUpload('clean', false)],
    nextCursor: null,
  });
  mockApi.onPost('/staff/uploads/decisions').reply(204);
  renderScreen(<UploadQueueScreen />);
});

describe('UploadQueueScreen', () => {
  it('leaves flagged uploads out of a bulk approval', async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Select all unflagged' }));
    fireEvent.press(screen.getByRole('button', { name: 'Approve 1' }));

    await screen.findByText('Upload approved');
    expect(JSON.parse(mockApi.history.post[0]?.data).mediaIds).toEqual(['clean']);
  });

  it('loads a flagged image only after it is revealed', async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Post from Lena, Flagged' }));
    expect(listImagePaths().filter((path) => /flagged\/(large|small)/.test(path))).toEqual([]);

    fireEvent.press(screen.getByRole('button', { name: 'Tap to reveal' }));
    expect(listImagePaths()).toContain('/flagged/large.jpg');
  });
});
