export { DeletionScheduledScreen as default } from '@/features/account/DeletionScheduledScreen';
