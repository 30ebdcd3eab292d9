import * as Haptics from 'expo-haptics';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHaptic(type: 'selection' | keyof typeof NOTIFICATION_TYPES): void {
  void (type === 'selection'
    ? Haptics.selectionAsync()
    : Haptics.notificationAsync(NOTIFICATION_TYPES[type]));
}
