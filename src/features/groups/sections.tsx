import type { Star } from '@/api/generated/api.schemas';

export const GroupsPane = () => null;
export const StarGroupTab = (_props: { star: Star }) => null;
export const GroupConsoleRows = () => null;
