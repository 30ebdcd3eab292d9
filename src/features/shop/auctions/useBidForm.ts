import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
import type { AuctionDetail, BidInput } from '@/api/generated/api.schemas';
import { acceptAuctionPolicy, placeBid } from '@/api/generated/auctions';
import { useAction } from '@/api/useAction';
import { formatMoney } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { readAmount } from '@/lib/amountInput';
import { shopKeys } from '../shopKeys';

const MAX_BID_FACTOR = 10;

/** What the bidder typed, or the amount that the stepper reached. */
type BidDraft = { text: string } | { amountCents: number };

/** The amount field and the bid that awaits confirmation. Nothing is kept for sending later. */
export function useBidForm(auction: AuctionDetail) {
  const { t } = useTranslation('auctions');
  const queryClient = useQueryClient();
  const [draft, setDraft] = useState<BidDraft>({ amountCents: 0 });
  const [errorMessage, setErrorMessage] = useState<string>();
  const [pendingBid, setPendingBid] = useState<BidInput | null>(null);
  const minimumCents = auction.minimumBidCents;
  const steppedCents = Math.max(minimumCents, 'amountCents' in draft ? draft.amountCents : 0);
  const amount = 'text' in draft ? readAmount(draft.text) : { amountCents: steppedCents };
  const amountCents = 'amountCents' in amount ? amount.amountCents : 0;

  function changeDraft(nextDraft: BidDraft) {
    setDraft(nextDraft);
    setErrorMessage(undefined);
  }

  function rejectBid(message: string) {
    playHaptic('error');
    setErrorMessage(message);
  }

  const submission = useAction(
    async (bid: BidInput) => {
      if (!auction.isPolicyAccepted) await acceptAuctionPolicy();
      return placeBid(auction.id, bid);
    },
    {
      invalidates: [shopKeys.all],
      onSuccess() {
        playHaptic('success');
        setPendingBid(null);
        changeDraft({ amountCents: 0 });
      },
      onError(error) {
        // The bid may have arrived: the sheet stays open, so that a retry has the same id.
        if (hasErrorCode(error, 'network_error')) return false;
        setPendingBid(null);
        rejectBid(getErrorMessage(error));
        void queryClient.invalidateQueries({ queryKey: shopKeys.auction(auction.id) });
        return true;
      },
    },
  );

  function reviewBid() {
    if ('message' in amount) return rejectBid(amount.message);
    if (amountCents < minimumCents) return rejectBid(t('errors.bid_too_low', { minimumCents }));
    const maximumCents = minimumCents * MAX_BID_FACTOR;
    if (amountCents > maximumCents) return rejectBid(t('errors.bid_too_high', { maximumCents }));
    setErrorMessage(undefined);
    setPendingBid({ id: randomUUID(), amountCents });
  }

  return {
    inputProps: {
      text: 'text' in draft ? draft.text : formatMoney(steppedCents),
      isInvalid: errorMessage !== undefined,
      canDecrease: amountCents > minimumCents,
      onChangeText: (text: string) => changeDraft({ text }),
      onStep: (direction: 1 | -1) =>
        changeDraft({
          amountCents:
            amountCents < minimumCents ? 0 : amountCents + direction * auction.minStepCents,
        }),
    },
    errorMessage,
    pendingBid,
    isSending: submission.isPending,
    reviewBid,
    sendBid: submission.run,
    discardBid: () => setPendingBid(null),
  };
}
