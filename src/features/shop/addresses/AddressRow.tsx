import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PostalAddress } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { formatShortAddress } from './formatAddress';
import { useAddresses } from './useAddresses';

interface AddressRowProps {
  address: PostalAddress | null | undefined;
  /** Shown while there is no address. */
  prompt: string;
  isMissing?: boolean;
  onSelect: (addressId: string) => void;
  /** Called before the editor opens. */
  onAdd?: () => void;
}

/** An order keeps a copy without an id, so addresses are compared by what the row shows. */
const isSameAddress = (first: PostalAddress, second: AddressRowProps['address']) =>
  first.recipient === second?.recipient && formatShortAddress(first) === formatShortAddress(second);

/** A row of a `ListGroup` that shows an address and changes it in a sheet. */
export function AddressRow({ address, prompt, isMissing, ...props }: AddressRowProps) {
  const { t } = useTranslation('addresses');
  const query = useAddresses();
  const [isOpen, setIsOpen] = useState(false);

  function addAddress() {
    setIsOpen(false);
    props.onAdd?.();
    router.push('/addresses/edit');
  }

  function selectAddress(addressId: string) {
    setIsOpen(false);
    props.onSelect(addressId);
  }

  return (
    <>
      <ListRow
        icon={MapPin}
        tone={isMissing && !address ? 'danger' : 'neutral'}
        title={address?.recipient ?? prompt}
        subtitle={address ? formatShortAddress(address) : t('privacy')}
        trailing={<AppText variant="captionStrong">{t(address ? 'change' : 'addShort')}</AppText>}
        onPress={query.data?.length === 0 ? addAddress : () => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('choose')}>
        <QueryView query={query} skeleton={{ heights: [56, 56] }}>
          {(savedAddresses) => (
            <VStack gap={8}>
              {savedAddresses.map((saved) => (
                <OptionRow
                  key={saved.id}
                  label={saved.address.recipient}
                  description={formatShortAddress(saved.address)}
                  isSelected={isSameAddress(saved.address, address)}
                  onPress={() => selectAddress(saved.id)}
                />
              ))}
            </VStack>
          )}
        </QueryView>
        <Button label={t('add')} icon={Plus} variant="secondary" onPress={addAddress} />
      </Sheet>
    </>
  );
}
