import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAccount } from '@/stores/authStore';
import { StarActivitiesTab, StarPaidPostsTab } from './components/StarPostGrids';

export function OwnPostsScreen() {
  const { t } = useTranslation(['posts', 'common']);
  const account = useAccount();
  const [isPaid, setIsPaid] = useState(false);
  const options = [
    { value: false, label: t('activities') },
    { value: true, label: t('paidPosts') },
  ];
  return (
    <Screen
      eyebrow={t('common:studio')}
      title={t('ownPosts')}
      headerRight={
        <IconButton
          icon={Plus}
          label={t(isPaid ? 'editor.paid_post.create' : 'editor.activity.create')}
          variant="accent"
          onPress={() => router.push(isPaid ? '/studio/paid-post' : '/studio/activity')}
        />
      }
      toolbar={<SegmentedControl options={options} value={isPaid} onChange={setIsPaid} />}
    >
      {isPaid ? <StarPaidPostsTab star={account} /> : <StarActivitiesTab star={account} />}
    </Screen>
  );
}
