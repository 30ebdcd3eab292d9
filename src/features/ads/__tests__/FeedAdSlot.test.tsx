import { useIsFetching } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { mockApi, renderScreen } from '../../../../test/renderScreen';
import { FeedAdSlot } from '../FeedAdSlot';

const createAd = (id: string) => ({
  id,
  advertiser: `Advertiser ${id}`,
  text: 'New pressings every Friday.',
  linkUrl: 'https://groove.example/new',
  image: { mediumUrl: '/media/image-1/medium.webp', blurhash: null },
});

const FetchCount = () => <Text>Fetching {useIsFetching()}</Text>;

function renderSlots(adIds: string[], slotIndexes = [0]) {
  mockApi.onGet('/ads').reply(200, { items: adIds.map(createAd) });
  renderScreen(
    <>
      {slotIndexes.map((slotIndex) => (
        <FeedAdSlot key={slotIndex} slotIndex={slotIndex} />
      ))}
      <FetchCount />
    </>,
  );
}

describe('FeedAdSlot', () => {
  it('renders nothing without a running ad', async () => {
    renderSlots([]);

    await screen.findByText('Fetching 1');
    await screen.findByText('Fetching 0');
    expect(screen.queryByTestId('ad')).toBeNull();
  });

  it('shows a different labelled ad in consecutive slots', async () => {
    renderSlots(['a', 'b'], [0, 1]);

    expect(await screen.findByText('Advertiser a')).toBeOnTheScreen();
    expect(screen.getByText('Advertiser b')).toBeOnTheScreen();
    expect(screen.getAllByText('Ad')).toHaveLength(2);
  });

  it('opens the link and counts the tap', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderSlots(['a']);
    fireEvent.press(await screen.findByRole('link'));

    expect(openUrl).toHaveBeenCalledWith('https://groove.example/new');
    await waitFor(() =>
      expect(mockApi.history.post).toMatchObject([
        { url: '/ads/a/events', data: '{"type":"tap"}' },
      ]),
    );
  });
});
