export { SouvenirQueueScreen as default } from '@/features/shop/console/SouvenirQueueScreen';
