import { useQuery } from '@tanstack/react-query';
import { getDeletionImpact } from '@/api/generated/account-deletion';
import { getNotificationSettings, listDevices } from '@/api/generated/settings';

export const accountKeys = {
  all: ['account'] as const,
  devices: () => [...accountKeys.all, 'devices'] as const,
  notificationSettings: () => [...accountKeys.all, 'notificationSettings'] as const,
  deletionImpact: () => [...accountKeys.all, 'deletionImpact'] as const,
};

export const useDevices = () =>
  useQuery({ queryKey: accountKeys.devices(), queryFn: () => listDevices(), staleTime: 0 });

export const useNotificationSettings = () =>
  useQuery({
    queryKey: accountKeys.notificationSettings(),
    queryFn: () => getNotificationSettings(),
  });

export const useDeletionImpact = () =>
  useQuery({
    queryKey: accountKeys.deletionImpact(),
    queryFn: () => getDeletionImpact(),
    staleTime: 0,
  });
