import Gavel from 'lucide-react-native/icons/gavel';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signature from 'lucide-react-native/icons/signature';
import Ticket from 'lucide-react-native/icons/ticket';
import Video from 'lucide-react-native/icons/video';

export const SOURCE_ICONS = {
  post: Images,
  call: Video,
  session: GraduationCap,
  meetup: Ticket,
  greeting: Gift,
  qa: MessageCircle,
  market: ShoppingBag,
  auction: Gavel,
  souvenir: Signature,
};
