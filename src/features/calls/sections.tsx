import type { Star } from '@/api/generated/api.schemas';

export const UpcomingCallCard = () => null;
export const CallsThisWeekSection = () => null;
export const NextCallCard = () => null;
export const StarCallsTab = (_props: { star: Star }) => null;
export const BookCallActionBar = (_props: { star: Star }) => null;
