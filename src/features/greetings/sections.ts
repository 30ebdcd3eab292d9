export { GreetingQueueRow } from './components/GreetingQueueRow';
export { StarGreetingsTab } from './components/StarGreetingsTab';
