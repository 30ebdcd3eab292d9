import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import type { PostalAddress } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/ListRow';
import { HStack, VStack } from '@/components/ui/Stack';
import { formatFullAddress } from './formatAddress';
import { useCountries } from './useAddresses';

export function AddressCard({
  address,
  children,
}: {
  address: PostalAddress;
  children?: ReactNode;
}) {
  const country = useCountries().data?.find(({ code }) => code === address.country);
  return (
    <Card>
      <HStack gap={12} align="flex-start">
        <IconTile icon={MapPin} />
        <VStack gap={2} isFlexible>
          <AppText variant="bodyStrong" selectable>
            {address.recipient}
          </AppText>
          <AppText variant="caption" color="textSecondary" selectable>
            {formatFullAddress(address, country?.name ?? address.country)}
          </AppText>
        </VStack>
        {children}
      </HStack>
    </Card>
  );
}
