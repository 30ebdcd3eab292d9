import { Stack } from 'expo-router';
import { VerifiedStarGate } from '@/components/VerifiedStarGate';
import { STACK_OPTIONS } from '../root/stackOptions';

/** An applicant can open the Studio's home; every tool needs a verified star. */
export function StudioLayout() {
  return (
    <Stack
      screenOptions={STACK_OPTIONS}
      screenLayout={({ route, children }) =>
        route.name === 'index' ? children : <VerifiedStarGate>{children}</VerifiedStarGate>
      }
    />
  );
}
