import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { sendRequest } from '@/api/client';
import type { Billing, CardPayments, StoreTransaction } from '@/services/types';

const PENDING_DELAY_MS = 5000;

export type PaymentChoice = 'success' | 'cancelled' | 'failed' | 'pending';

interface PaymentPrompt {
  title: string;
  amountCents: number;
  resolve: (choice: PaymentChoice) => void;
}

/** Rendered by `FakePaymentSheet`. */
export const usePaymentPromptStore = create<{ prompt: PaymentPrompt | null }>(() => ({
  prompt: null,
}));

/** Like a real store, the fake keeps a transaction across restarts until it is finished. */
const unfinishedStore = create<{ transactions: StoreTransaction[] }>()(
  persist((): { transactions: StoreTransaction[] } => ({ transactions: [] }), {
    name: 'fakeStore',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
const transactionListeners = new Set<(transaction: StoreTransaction) => void>();

function requestChoice(title: string, amountCents: number): Promise<PaymentChoice> {
  return new Promise((resolve) =>
    usePaymentPromptStore.setState({ prompt: { title, amountCents, resolve } }),
  );
}

async function chargeStore(productId: string, intentId: string): Promise<StoreTransaction> {
  const transaction = await sendRequest<StoreTransaction>({
    method: 'POST',
    url: '/dev/store/transactions',
    data: { store: fakeBilling.store, productId, intentId },
  });
  unfinishedStore.setState(({ transactions }) => ({
    transactions: [...transactions, transaction],
  }));
  return transaction;
}

export const fakeBilling: Billing = {
  store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
  async purchase(productId, intentId) {
    const choice = await requestChoice('Sandbox store', Number(productId.split('.').at(-1)));
    if (choice === 'success')
      return { status: 'purchased', ...(await chargeStore(productId, intentId)) };
    if (choice === 'pending') {
      const announceTransaction = (transaction: StoreTransaction) =>
        transactionListeners.forEach((listener) => listener(transaction));
      setTimeout(
        () => void chargeStore(productId, intentId).then(announceTransaction),
        PENDING_DELAY_MS,
      );
    }
    return { status: choice };
  },
  restore: () => Promise.resolve(unfinishedStore.getState().transactions),
  finishTransaction(storeTxId) {
    unfinishedStore.setState(({ transactions }) => ({
      transactions: transactions.filter((transaction) => transaction.storeTxId !== storeTxId),
    }));
    return Promise.resolve();
  },
  onTransaction(listener) {
    transactionListeners.add(listener);
    return () => transactionListeners.delete(listener);
  },
};

export const fakeCardPayments: CardPayments = {
  async pay({ clientSecret, amountCents }) {
    const setStatus = (status: string) =>
      sendRequest({ method: 'POST', url: '/dev/card/payments', data: { clientSecret, status } });
    const choice = await requestChoice('Sandbox card', amountCents);
    if (choice === 'success') return setStatus('succeeded').then(() => ({ status: 'paid' }));
    if (choice === 'pending') {
      await setStatus('pending');
      setTimeout(() => void setStatus('succeeded'), PENDING_DELAY_MS);
    }
    return { status: choice };
  },
};
