export const EarningsSection = () => null;
export const TodayScheduleSection = () => null;
export const PayoutConsoleRows = () => null;
