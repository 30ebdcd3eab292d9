export { BookCallActionBar } from './components/BookCallActionBar';
export { CallsThisWeekSection } from './components/CallsThisWeekSection';
export { NextCallCard } from './components/NextCallCard';
export { StarCallsTab } from './components/StarCallsTab';
export { UpcomingCallCard } from './components/UpcomingCallCard';
