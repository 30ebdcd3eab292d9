export const AuditionsPane = () => null;
export const AuditionConsoleRows = () => null;
