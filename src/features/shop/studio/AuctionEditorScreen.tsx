import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Auction } from '@/api/generated/api.schemas';
import { saveAuction } from '@/api/generated/auctions';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconText } from '@/components/ui/Notice';
import { QueryScreen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { useAuction } from '../auctions/useAuctions';
import { createPriceSchema, toAmountText } from '@/lib/amountInput';
import { ListingEditor, ListingKindControl } from './ListingEditor';
import { createListingShape } from './listingForm';

const MAX_PRICE_CENTS = 100_000_000;
const DURATIONS_HOURS = [1, 6, 24, 72, 168, 336];
const DEFAULT_DURATION_HOURS = 72;

function DurationField({ value, onChange }: { value: number; onChange: (hours: number) => void }) {
  const { t } = useTranslation('auctions');
  const options = DURATIONS_HOURS.map((hours) => ({
    value: hours,
    label:
      hours < 24 ? t('studio.hours', { count: hours }) : t('studio.days', { count: hours / 24 }),
  }));
  return (
    <Field label={t('studio.duration')} hint={t('studio.durationHint')}>
      <ChipGroup wraps options={options} value={value} onChange={onChange} />
    </Field>
  );
}

function AuctionForm({ auction }: { auction?: Auction }) {
  const { t } = useTranslation(['auctions', 'shop']);
  const [auctionId] = useState(() => auction?.id ?? randomUUID());
  const schema = z.object({
    ...createListingShape(),
    startPriceCents: createPriceSchema(MAX_PRICE_CENTS),
    minStepCents: createPriceSchema(MAX_PRICE_CENTS),
    durationHours: z.number(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: auction?.title ?? '',
      description: auction?.description ?? '',
      startPriceCents: toAmountText(auction?.startPriceCents),
      minStepCents: toAmountText(auction?.minStepCents),
      durationHours: auction?.durationHours ?? DEFAULT_DURATION_HOURS,
    },
  });
  const { control } = form;
  return (
    <ListingEditor
      title={t(auction ? 'studio.editTitle' : 'studio.newTitle')}
      form={form}
      initialAssets={auction?.media}
      saveListing={(input) => saveAuction(auctionId, input)}
      toolbar={auction ? undefined : <ListingKindControl kind="auction" />}
    >
      <FormTextField control={control} name="title" label={t('shop:editor.name')} maxLength={60} />
      <FormTextField
        control={control}
        name="description"
        label={t('studio.story')}
        multiline
        maxLength={2000}
      />
      <HStack align="flex-start" gap={12}>
        <VStack isFlexible>
          <FormTextField
            control={control}
            name="startPriceCents"
            label={t('price.start')}
            inputMode="decimal"
          />
        </VStack>
        <VStack isFlexible>
          <FormTextField
            control={control}
            name="minStepCents"
            label={t('studio.step')}
            inputMode="decimal"
          />
        </VStack>
      </HStack>
      <Controller
        control={control}
        name="durationHours"
        render={({ field }) => <DurationField value={field.value} onChange={field.onChange} />}
      />
      <IconText icon={Lock} text={t('studio.frozenHint')} />
    </ListingEditor>
  );
}

function ExistingAuctionForm({ auctionId }: { auctionId: string }) {
  return (
    <QueryScreen query={useAuction(auctionId)} backButton="close">
      {(auction) => <AuctionForm auction={auction} />}
    </QueryScreen>
  );
}

export function AuctionEditorScreen() {
  const { auctionId } = useLocalSearchParams<{ auctionId?: string }>();
  return auctionId ? <ExistingAuctionForm auctionId={auctionId} /> : <AuctionForm />;
}
