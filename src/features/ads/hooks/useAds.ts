import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { countAdEvent, listAds } from '@/api/generated/ads';
import type { Ad, AdEventInputType } from '@/api/generated/api.schemas';

const INVENTORY_STALE_MS = 5 * 60_000;
const POSITION_CHECK_INTERVAL_MS = 500;

/** Fixed for the app's run, so that a refetch does not swap the ad under the reader. */
const rotationSeed = Math.random();

export const adKeys = {
  all: ['ads'] as const,
  inventory: () => [...adKeys.all, 'inventory'] as const,
  staffList: () => [...adKeys.all, 'staffList'] as const,
  staffAd: (adId: string) => [...adKeys.all, 'staffAd', adId] as const,
};

/** Consecutive slots rotate through the running ads. Undefined when none is running. */
export function useSlotAd(slotIndex: number): Ad | undefined {
  const { data } = useQuery({
    queryKey: adKeys.inventory(),
    queryFn: () => listAds(),
    staleTime: INVENTORY_STALE_MS,
  });
  const ads = [...(data?.items ?? [])].sort((left, right) => left.id.localeCompare(right.id));
  return ads[(Math.floor(rotationSeed * ads.length) + slotIndex) % ads.length];
}

/** A lost count must not disturb the reader, so a failure is ignored. */
export function reportAdEvent(adId: string, type: AdEventInputType): void {
  countAdEvent(adId, { type }).catch(() => undefined);
}

/**
 * Counts one view when the middle of the returned ref's view is on screen. A list mounts its rows
 * ahead of the viewport, so mounting alone is not a view.
 */
export function useAdViewCount(adId: string): RefObject<View | null> {
  const view = useRef<View>(null);
  const [isCounted, setIsCounted] = useState(false);
  const isFocused = useIsFocused();
  const windowHeight = useWindowDimensions().height;

  useEffect(() => {
    if (isCounted || !isFocused) return;
    const checkPosition = () =>
      view.current?.measureInWindow((_x, y, _width, height) => {
        const middle = y + height / 2;
        if (height > 0 && middle > 0 && middle < windowHeight) setIsCounted(true);
      });
    const timer = setInterval(checkPosition, POSITION_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isCounted, isFocused, windowHeight]);

  useEffect(() => {
    if (isCounted) reportAdEvent(adId, 'view');
  }, [isCounted, adId]);

  return view;
}
