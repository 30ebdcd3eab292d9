export function useContentSynchronization(): void {}
