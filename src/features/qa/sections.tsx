import type { Star } from '@/api/generated/api.schemas';

export const StarQaTab = (_props: { star: Star }) => null;
export const QuestionQueueRow = () => null;
