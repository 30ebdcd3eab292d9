import type { PostalAddress } from '@/api/generated/api.schemas';

const joinParts = (parts: string[], separator: string) => parts.filter(Boolean).join(separator);

/** "418 Alder Street, Chicago 60614" */
export function formatShortAddress({ line, city, postcode }: PostalAddress): string {
  return `${line}, ${joinParts([city, postcode], ' ')}`;
}

/** Everything that a carrier needs, one part to a line. */
export function formatFullAddress(address: PostalAddress, countryName: string): string {
  const locality = joinParts([address.city, address.region, address.postcode], ' ');
  return [address.line, locality, countryName, address.phone].join('\n');
}
