export { CallHostsScreen as default } from '@/features/calls/CallHostsScreen';
