import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { MarketItem } from '@/api/generated/api.schemas';
import { saveMarketItem } from '@/api/generated/marketplace';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconText } from '@/components/ui/Notice';
import { QueryScreen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { useMarketItem } from '../market/useMarket';
import { createPriceSchema, toAmountText } from '@/lib/amountInput';
import { ListingEditor, ListingKindControl } from './ListingEditor';
import { createListingShape, createStockSchema } from './listingForm';

const MAX_PRICE_CENTS = 5_000_000;

function MarketItemForm({ item }: { item?: MarketItem }) {
  const { t } = useTranslation(['marketplace', 'shop']);
  const [itemId] = useState(() => item?.id ?? randomUUID());
  const schema = z.object({
    ...createListingShape(),
    priceCents: createPriceSchema(MAX_PRICE_CENTS),
    initialStock: createStockSchema(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: item?.title ?? '',
      description: item?.description ?? '',
      priceCents: toAmountText(item?.priceCents),
      initialStock: String(item?.stock ?? 1),
    },
  });
  const { control } = form;
  return (
    <ListingEditor
      title={t(item ? 'studio.editTitle' : 'studio.newTitle')}
      form={form}
      initialAssets={item?.media}
      saveListing={(input) => saveMarketItem(itemId, input)}
      toolbar={item ? undefined : <ListingKindControl kind="item" />}
    >
      <FormTextField control={control} name="title" label={t('shop:editor.name')} maxLength={60} />
      <FormTextField
        control={control}
        name="description"
        label={t('shop:editor.description')}
        multiline
        maxLength={2000}
      />
      <HStack align="flex-start" gap={12}>
        <VStack isFlexible>
          <FormTextField
            control={control}
            name="priceCents"
            label={t('studio.price')}
            inputMode="decimal"
          />
        </VStack>
        {!item && (
          <VStack isFlexible>
            <FormTextField
              control={control}
              name="initialStock"
              label={t('studio.stock')}
              inputMode="numeric"
            />
          </VStack>
        )}
      </HStack>
      <IconText icon={Truck} text={t('studio.priceHint')} />
    </ListingEditor>
  );
}

function ExistingItemForm({ itemId }: { itemId: string }) {
  return (
    <QueryScreen query={useMarketItem(itemId)} backButton="close">
      {(item) => <MarketItemForm item={item} />}
    </QueryScreen>
  );
}

export function MarketItemEditorScreen() {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return itemId ? <ExistingItemForm itemId={itemId} /> : <MarketItemForm />;
}
