export { EarningsSection } from './components/EarningsSection';
export { PayoutConsoleRows } from './components/PayoutConsoleRows';
export { TodayScheduleSection } from './components/TodayScheduleSection';
