export { StudioCallsScreen as default } from '@/features/calls/StudioCallsScreen';
