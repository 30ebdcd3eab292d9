export { AuditionConsoleRows } from './components/AuditionConsoleRows';
export { AuditionsPane } from './components/AuditionsPane';
