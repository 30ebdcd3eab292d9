import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/ui/Screen';
import { useAccount } from '@/stores/authStore';
import { FanGreeting } from './components/FanGreeting';
import { StarGreeting } from './components/StarGreeting';
import { useGreetingOrder } from './hooks/useGreetings';

export function GreetingScreen() {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const account = useAccount();
  const query = useGreetingOrder(orderId);
  return (
    <QueryScreen query={query} skeleton={{ heights: [144, 64, 140] }}>
      {(order) => {
        const Greeting = order.star.id === account.id ? StarGreeting : FanGreeting;
        return <Greeting order={order} onRefresh={query.refetch} />;
      }}
    </QueryScreen>
  );
}
