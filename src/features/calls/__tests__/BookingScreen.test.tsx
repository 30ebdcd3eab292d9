import { fireEvent, screen } from '@testing-library/react-native';
import type { CallBookingDetail } from '@/api/generated/api.schemas';
import { createAccount, createUserSummary } from '../../../../test/factories';
import { mockApi, renderScreen } from '../../../../test/renderScreen';
import { BookingScreen } from '../BookingScreen';

function renderBooking(startsInMinutes: number) {
  const booking: CallBookingDetail = {
    id: 'slot-1',
    startAt: new Date(Date.now() + startsInMinutes * 60_000).toISOString(),
    lengthMin: 10,
    priceCents: 4999,
    status: 'booked',
    star: createUserSummary(),
    fan: createAccount(),
    namePronunciation: '',
    note: '',
    cancelledAt: null,
    excludedTopics: [],
    purchaseId: 'purchase-1',
    refundMethod: null,
    rating: null,
  };
  mockApi.onGet('/calls/slot-1').reply(200, booking);
  renderScreen(<BookingScreen />, { params: { slotId: 'slot-1' } });
}

const findNoteField = () => screen.findByLabelText('What would you like to talk about?');

describe('BookingScreen', () => {
  it('saves the note once, after typing pauses', async () => {
    mockApi.onPut('/calls/slot-1/note').reply(204);
    renderBooking(60);

    fireEvent.changeText(await findNoteField(), 'Your');
    fireEvent.changeText(await findNoteField(), 'Your dog');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(mockApi.history.put.map(({ data }) => JSON.parse(data).note)).toEqual(['Your dog']);
  });

  it('keeps a note that could not be saved, and offers a retry', async () => {
    mockApi.onPut('/calls/slot-1/note').networkError();
    renderBooking(60);

    fireEvent.changeText(await findNoteField(), 'Your dog');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(await findNoteField()).toHaveDisplayValue('Your dog');
  });

  it.each([
    [11, 'Add to calendar'],
    [9, 'Join lobby'],
  ])('%i minutes before the call offers "%s"', async (startsInMinutes, name) => {
    renderBooking(startsInMinutes);

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('warns that a late cancellation is not refunded', async () => {
    renderBooking(60);

    fireEvent.press(await screen.findByRole('button', { name: 'More options' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Cancel call' }));

    expect(await screen.findByText('Cancel without a refund?')).toBeOnTheScreen();
  });
});
