import Users from 'lucide-react-native/icons/users';
import type { UserSummary } from '@/api/generated/api.schemas';
import { IconTile } from '@/components/ui/ListRow';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { radii } from '@/constants/theme';

/** A rounded square, which tells a group apart from its star's round avatar. */
export function GroupImage({ star, size = 44 }: { star: UserSummary; size?: number }) {
  if (!star.avatarUrl) return <IconTile icon={Users} tone="warning" size={size} />;
  return (
    <RemoteImage
      url={star.avatarUrl}
      contentPosition={{ top: '30%', left: '50%' }}
      style={{ width: size, height: size, borderRadius: radii.medium }}
    />
  );
}
