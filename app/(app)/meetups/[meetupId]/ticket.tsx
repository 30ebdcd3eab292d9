export { TicketScreen as default } from '@/features/events/TicketScreen';
