export { EventConsoleRows } from './components/EventConsoleRows';
export { StarMeetupsTab, StarSessionsTab } from './components/StarEventTabs';
export { UpcomingSessionsSection } from './components/UpcomingSessionsSection';
