import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { deleteAddress } from '@/api/generated/addresses';
import type { SavedAddress } from '@/api/generated/api.schemas';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { IconText } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { confirmAction, showActionMenu } from '@/stores/dialogStore';
import { shopKeys } from '../shopKeys';
import { AddressCard } from './AddressCard';
import { useAddresses } from './useAddresses';

function SavedAddressCard({ saved }: { saved: SavedAddress }) {
  const { t } = useTranslation(['addresses', 'common']);
  const deletion = useAction(() => deleteAddress(saved.id), {
    invalidates: [shopKeys.addresses],
    successMessage: t('deletion.done'),
  });
  const confirmDeletion = () =>
    confirmAction(
      {
        title: t('deletion.title'),
        message: t('deletion.message'),
        confirmLabel: t('deletion.action'),
        isDestructive: true,
      },
      deletion.run,
    );
  const openMenu = () =>
    showActionMenu([
      {
        label: t('common:edit'),
        icon: Pencil,
        onPress: () => router.push(`/addresses/edit?addressId=${saved.id}`),
      },
      { label: t('common:delete'), icon: Trash2, isDestructive: true, onPress: confirmDeletion },
    ]);
  return (
    <AddressCard address={saved.address}>
      <IconButton icon={Ellipsis} label={t('common:more')} onPress={openMenu} />
    </AddressCard>
  );
}

export function AddressBookScreen() {
  const { t } = useTranslation('addresses');
  const query = useAddresses();
  return (
    <Screen
      title={t('title')}
      isTitleLarge
      gap={12}
      onRefresh={query.refetch}
      footer={
        <ActionBar>
          <Button
            label={t('add')}
            icon={Plus}
            isFlexible
            onPress={() => router.push('/addresses/edit')}
          />
        </ActionBar>
      }
    >
      <QueryView query={query} skeleton={{ heights: [120, 120] }}>
        {(savedAddresses) =>
          savedAddresses.length === 0 ? (
            <EmptyState icon={MapPin} title={t('emptyTitle')} message={t('emptyMessage')} />
          ) : (
            <>
              {savedAddresses.map((saved) => (
                <SavedAddressCard key={saved.id} saved={saved} />
              ))}
              <IconText icon={ShieldCheck} tone="success" text={t('privacy')} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
