export { ShopConsoleRows } from './console/ShopConsoleRows';
export { ShipmentSection } from './shipments/ShipmentSection';
export { StarShopTab } from './StarShopTab';
export { SouvenirQueueRow } from './studio/SouvenirQueueRow';
