import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListQaInboxState, type QaInboxEntry, type QaOffer } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { HStack } from '@/components/ui/Stack';
import { Byline } from '@/components/ui/UserName';
import { formatMoney, formatRelativeTime } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { OfferEditor } from './components/OfferEditor';
import { useQaCatalog, useQaInbox } from './hooks/useQa';

function InboxCard({ entry }: { entry: QaInboxEntry }) {
  const { t } = useTranslation('qa');
  return (
    <Card gap={10} onPress={() => router.push(`/questions/${entry.id}`)}>
      <HStack justify="space-between">
        <Byline user={entry.fan} subtitle={formatRelativeTime(entry.sentAt)} />
        {entry.waitingCount > 0 && (
          <StatusPill
            tone="warning"
            label={t('inbox.waitingCount', { count: entry.waitingCount })}
          />
        )}
      </HStack>
      <AppText color="textSecondary" numberOfLines={2}>
        {entry.text}
      </AppText>
    </Card>
  );
}

function OffersRow({ offers }: { offers: QaOffer[] }) {
  const { t } = useTranslation('qa');
  const [isEditing, setIsEditing] = useState(false);
  const hasOffers = offers.length > 0;
  const prices = offers.map(({ priceCents }) => formatMoney(priceCents)).join(' · ');
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Settings}
          tone={hasOffers ? 'success' : 'accent'}
          title={hasOffers ? t('editor.onSale', { count: offers.length }) : t('editor.start')}
          subtitle={hasOffers ? prices : t('editor.startHint')}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('editor.title')}
        subtitle={t('editor.subtitle')}
      >
        <OfferEditor offers={offers} />
      </Sheet>
    </>
  );
}

export function QaInboxScreen() {
  const { t } = useTranslation('qa');
  const [state, setState] = useState<ListQaInboxState>('waiting');
  const offers = useQaCatalog(useAccount().id).data?.offers;
  const options = Object.values(ListQaInboxState).map((value) => ({
    value,
    label: t(`inbox.${value}.label`),
  }));
  return (
    <Screen
      layout="fill"
      title={t('inbox.title')}
      toolbar={<SegmentedControl options={options} value={state} onChange={setState} />}
    >
      <PagedList
        query={useQaInbox(state)}
        header={offers && <OffersRow offers={offers} />}
        skeleton={{ heights: [112, 112, 112] }}
        renderItem={(entry) => <InboxCard entry={entry} />}
        empty={{
          icon: MessageCircle,
          title: t(`inbox.${state}.emptyTitle`),
          message: t(`inbox.${state}.emptyMessage`),
        }}
      />
    </Screen>
  );
}
