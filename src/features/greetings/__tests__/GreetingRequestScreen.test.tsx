import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { createUserSummary } from '../../../../test/factories';
import { mockApi, renderScreen } from '../../../../test/renderScreen';
import { GreetingRequestScreen } from '../GreetingRequestScreen';

async function submitRequest(localTime: string) {
  const offer = { star: createUserSummary(), priceCents: 3999, isFull: false };
  mockApi.onGet('/stars/star-1/greeting-offer').reply(200, offer);
  mockApi.onPut(/^\/greetings\//).reply(204);
  renderScreen(<GreetingRequestScreen />, { params: { starId: 'star-1' } });
  fireEvent.changeText(await screen.findByLabelText('Who is it for?'), 'Rosa');
  fireEvent.changeText(screen.getByLabelText('The big day'), localTime);
  fireEvent.changeText(screen.getByLabelText('What should Lena know?'), 'She turns 60.');
  fireEvent.press(screen.getByRole('button', { name: 'Order greeting' }));
}

describe('GreetingRequestScreen', () => {
  // In any zone but UTC, one of the two times falls on another UTC date.
  it.each(['00:30', '23:30'])('sends 21 February, picked at %s, as that date', async (time) => {
    const expectedDate = `${dayjs().year() + 1}-02-21`;

    await submitRequest(`${expectedDate}T${time}`);

    await waitFor(() => expect(mockApi.history.post).toHaveLength(1));
    expect(JSON.parse(mockApi.history.put[0]?.data).occasionDate).toBe(expectedDate);
  });

  it('refuses today before any payment starts', async () => {
    await submitRequest(dayjs().format('YYYY-MM-DDTHH:mm'));

    expect(await screen.findByText(/Stars need 24 hours/)).toBeOnTheScreen();
    expect(mockApi.history.put).toEqual([]);
  });
});
