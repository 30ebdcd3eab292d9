import { Redirect, Stack } from 'expo-router';
import { useAccount } from '@/stores/authStore';
import { STACK_OPTIONS } from '../root/stackOptions';

export function ConsoleLayout() {
  return useAccount().role === 'staff' ? (
    <Stack screenOptions={STACK_OPTIONS} />
  ) : (
    <Redirect href="/" />
  );
}
