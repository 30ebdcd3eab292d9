import type { Star } from '@/api/generated/api.schemas';

export const StarGreetingsTab = (_props: { star: Star }) => null;
export const GreetingQueueRow = () => null;
