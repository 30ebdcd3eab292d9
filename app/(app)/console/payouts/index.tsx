export { StarBalancesScreen as default } from '@/features/earnings/StarBalancesScreen';
