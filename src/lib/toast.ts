import Toast from 'react-native-toast-message';
import { durations } from '@/constants/theme';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'danger' | 'warning';
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  Toast.show({ type: 'app', props: content, visibilityTime: durations.toast });
}
