import { parse, useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAuthStore } from '@/stores/authStore';

const SIGNED_OUT_PATH_PATTERN =
  /^(welcome|code|onboarding|deletion-scheduled|legal|expo-development-client|$)/;

/** In `footlight://stars/1` the first segment is parsed as the host. */
function getLinkPath(url: string): string {
  const { scheme, hostname, path } = parse(url);
  return [scheme?.startsWith('http') ? null : hostname, path].filter(Boolean).join('/');
}

/** Remembers a link that was opened while signed out, so that it opens after sign-in. */
export function usePendingLink(isSignedOut: boolean): void {
  const url = useLinkingURL();
  const isLoading = useAuthStore((state) => state.token === undefined);
  const handledUrl = useRef<string>(null);
  const rememberLink = useEffectEvent((link: string) => {
    const path = getLinkPath(link);
    if (isSignedOut && !SIGNED_OUT_PATH_PATTERN.test(path))
      useAuthStore.setState({ pendingPath: `/${path}` });
  });
  useEffect(() => {
    if (isLoading || url === null || url === handledUrl.current) return;
    handledUrl.current = url;
    rememberLink(url);
  }, [url, isLoading]);
}
