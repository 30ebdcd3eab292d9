import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QaOffer, QaThread } from '@/api/generated/api.schemas';
import { sendQaQuestion } from '@/api/generated/qa';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MessageComposer } from '@/components/ui/MessageComposer';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { HStack } from '@/components/ui/Stack';
import { Byline } from '@/components/ui/UserName';
import { usePurchase } from '@/features/payments/hooks/usePurchase';
import { getFirstName } from '@/lib/format';
import { useMessageDraft } from '../hooks/useMessageDraft';
import { useQaCatalog, useQaMessages } from '../hooks/useQa';
import { BundlePicker, toPurchaseItem } from './BundlePicker';
import { CounterCard } from './CounterCard';
import { QaMessageList } from './QaMessageList';
import { ThreadMenuButton } from './ThreadMenuButton';

const MAX_QUESTION_LENGTH = 300;

function BundleButton({ thread }: { thread: QaThread }) {
  const { t } = useTranslation('qa');
  const [isPicking, setIsPicking] = useState(false);
  const catalogQuery = useQaCatalog(thread.star.id);
  const purchase = usePurchase(toPurchaseItem, { successMessage: t('bundles.added') });

  function buyBundle(offer: QaOffer) {
    setIsPicking(false);
    purchase.run(offer);
  }

  return (
    <>
      <Button
        label={t('counter.getMore')}
        variant={thread.remaining === 0 ? 'primary' : 'secondary'}
        isCompact
        isLoading={purchase.isPending}
        onPress={() => setIsPicking(true)}
      />
      <Sheet isOpen={isPicking} onClose={() => setIsPicking(false)} title={t('bundles.title')}>
        <QueryView query={catalogQuery}>
          {(catalog) => <BundlePicker catalog={catalog} isBuying={false} onBuy={buyBundle} />}
        </QueryView>
      </Sheet>
    </>
  );
}

function QuestionComposer({ thread: { id, remaining } }: { thread: QaThread }) {
  const { t } = useTranslation('qa');
  const draft = useMessageDraft(id, (messageId, input) => sendQaQuestion(id, messageId, input));
  const header = (
    <HStack>
      <AppText variant="caption" color="textTertiary" isFlexible>
        {remaining === 0 ? t('composer.none') : t('composer.cost', { count: remaining })}
      </AppText>
      <AppText variant="numberSmall" color="textTertiary">
        {`${draft.value.length}/${MAX_QUESTION_LENGTH}`}
      </AppText>
    </HStack>
  );
  return (
    <MessageComposer
      {...draft}
      label={t('composer.question')}
      maxLength={MAX_QUESTION_LENGTH}
      isDisabled={remaining === 0}
      header={header}
    />
  );
}

export function FanThread({ thread }: { thread: QaThread }) {
  const { t } = useTranslation('qa');
  return (
    <Screen
      layout="fill"
      headerContent={<Byline user={thread.star} subtitle={t('thread.private')} />}
      headerRight={<ThreadMenuButton partner={thread.star} />}
      toolbar={<CounterCard thread={thread} action={<BundleButton thread={thread} />} />}
      footer={<QuestionComposer thread={thread} />}
    >
      <QaMessageList
        thread={thread}
        query={useQaMessages(thread.id)}
        emptyMessage={t('thread.emptyForFan', { name: getFirstName(thread.star.displayName) })}
      />
    </Screen>
  );
}
