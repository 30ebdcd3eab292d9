/** The feed's query key, which the features whose items it shows also invalidate. */
export const FEED_KEY = ['feed'] as const;

/** Under this prefix are the counts of the staff Console's own queues. */
export const CONSOLE_KEY = ['console'] as const;
