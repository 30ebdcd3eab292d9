export { ReviewConsoleRows } from './components/ReviewConsoleRows';
