import type { Star } from '@/api/generated/api.schemas';

export const UpcomingSessionsSection = () => null;
export const StarSessionsTab = (_props: { star: Star }) => null;
export const StarMeetupsTab = (_props: { star: Star }) => null;
export const EventConsoleRows = () => null;
