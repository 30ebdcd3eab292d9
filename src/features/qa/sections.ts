export { QuestionQueueRow } from './components/QuestionQueueRow';
export { StarQaTab } from './components/StarQaTab';
