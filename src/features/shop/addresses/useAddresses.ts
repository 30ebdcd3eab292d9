import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listAddresses, listCountries } from '@/api/generated/addresses';
import { useAccount } from '@/stores/authStore';
import { shopKeys } from '../shopKeys';

export function useAddresses() {
  return useQuery({ queryKey: shopKeys.addresses, queryFn: () => listAddresses() });
}

export function useCountries() {
  const { language } = useAccount();
  return useQuery({
    queryKey: shopKeys.countries(language),
    queryFn: () => listCountries({ language }),
    staleTime: Infinity,
  });
}

/** The address for a payment: the chosen one, or else the default, which is the newest. */
export function useAddressChoice() {
  const { data: savedAddresses } = useAddresses();
  const [chosenId, setChosenId] = useState<string>();
  const saved = savedAddresses?.find(({ id }) => id === chosenId) ?? savedAddresses?.[0];
  return {
    addressId: saved?.id,
    address: saved?.address,
    onSelect: setChosenId,
    onAdd: () => setChosenId(undefined),
  };
}
