export { OrderQueueScreen as default } from '@/features/shop/console/OrderQueueScreen';
