export { DashboardScreen as default } from '@/features/oversight/DashboardScreen';
