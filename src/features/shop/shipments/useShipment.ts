import { skipToken, useQuery } from '@tanstack/react-query';
import { getShipment } from '@/api/generated/addresses';
import { OFFLINE_QUERY_OPTIONS } from '@/api/queryClient';
import { shopKeys } from '../shopKeys';

/** The buyer's own shipment, which stays readable offline. */
export function useShipment(shipmentId: string | undefined) {
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: shopKeys.shipment(shipmentId),
    queryFn: shipmentId === undefined ? skipToken : () => getShipment(shipmentId),
  });
}
