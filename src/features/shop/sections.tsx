import type { Purchase, Star } from '@/api/generated/api.schemas';

export const StarShopTab = (_props: { star: Star }) => null;
export const SouvenirQueueRow = () => null;
export const ShopConsoleRows = () => null;
export const ShipmentSection = (_props: { purchase: Purchase }) => null;
