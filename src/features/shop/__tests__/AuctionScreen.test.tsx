import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { AuctionDetail } from '@/api/generated/api.schemas';
import { createPage } from '../../../../test/factories';
import { emitRealtimeEvent, mockApi, renderScreen, setOnline } from '../../../../test/renderScreen';
import { AuctionScreen } from '../auctions/AuctionScreen';
import { createAuction, createBidEvent } from './factories';

async function renderAuction(overrides?: Partial<AuctionDetail>) {
  mockApi.onGet('/auctions/auction-1').reply(200, createAuction(overrides));
  mockApi.onGet('/auctions/auction-1/bids').reply(200, createPage([]));
  mockApi.onGet('/addresses').reply(200, []);
  renderScreen(<AuctionScreen />, { params: { auctionId: 'auction-1' } });
  await screen.findByTestId('auction-price');
}

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const listSentBids = () => mockApi.history.post.map(({ data }) => JSON.parse(data));

describe('AuctionScreen', () => {
  it('keeps the newer bid when events arrive out of order', async () => {
    await renderAuction();

    emitRealtimeEvent(createBidEvent(3, 600_000));
    emitRealtimeEvent(createBidEvent(2, 550_000));

    expect(screen.getByTestId('auction-price')).toHaveTextContent('$6,000');
  });

  it('sends the confirmed amount even if the minimum rises meanwhile', async () => {
    await renderAuction();
    await pressButton('Place bid');

    emitRealtimeEvent(createBidEvent(2, 900_000));
    await pressButton('Confirm $5,500 bid');

    await waitFor(() => expect(listSentBids()).toMatchObject([{ amountCents: 550_000 }]));
  });

  it('retries a bid with the same id after a network error', async () => {
    await renderAuction();
    mockApi.onPost('/auctions/auction-1/bids').networkError();
    await pressButton('Place bid');
    await pressButton('Confirm $5,500 bid');
    await screen.findByText(/We can’t reach Footlight/);

    await pressButton('Confirm $5,500 bid');

    await waitFor(() => expect(listSentBids()).toEqual([listSentBids()[0], listSentBids()[0]]));
  });

  it('asks about an ambiguous amount instead of sending it', async () => {
    await renderAuction();

    fireEvent.changeText(screen.getByLabelText('Your bid'), '5.500');
    await pressButton('Place bid');

    expect(screen.getByText(/could be read two ways/)).toBeOnTheScreen();
  });

  it('disables an open confirmation when the device goes offline', async () => {
    await renderAuction();
    await pressButton('Place bid');

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Confirm $5,500 bid' })).toBeDisabled();
  });

  it('removes the bid controls at the end, before the server has closed it', async () => {
    await renderAuction({ endsAt: new Date(Date.now() - 1000).toISOString() });

    expect(screen.queryByRole('button', { name: 'Place bid' })).toBeNull();
  });
});
