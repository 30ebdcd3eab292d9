import CreditCard from 'lucide-react-native/icons/credit-card';
import Gavel from 'lucide-react-native/icons/gavel';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';

const POLICY_POINTS = [
  { name: 'binding', icon: Gavel },
  { name: 'extension', icon: TimerReset },
  { name: 'payment', icon: CreditCard },
  { name: 'secondOffer', icon: Undo2 },
] as const;

export function AuctionPolicy() {
  const { t } = useTranslation('auctions');
  return (
    <ListGroup>
      {POLICY_POINTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`policy.${name}.title`)}
          subtitle={t(`policy.${name}.text`)}
        />
      ))}
    </ListGroup>
  );
}
