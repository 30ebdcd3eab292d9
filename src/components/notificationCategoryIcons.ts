import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Image from 'lucide-react-native/icons/image';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Package from 'lucide-react-native/icons/package';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { NotificationCategory } from '@/api/generated/api.schemas';

export const NOTIFICATION_CATEGORY_ICONS: Record<NotificationCategory, LucideIcon> = {
  content: Image,
  bookings: CalendarClock,
  quizzes: Trophy,
  groups: UsersRound,
  shop: Package,
  auditions: MicVocal,
  account: ShieldCheck,
};
