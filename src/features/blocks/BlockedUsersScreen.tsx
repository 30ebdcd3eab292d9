import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { UserBlock, UserSummary } from '@/api/generated/api.schemas';
import { listBlocks, unblockUser } from '@/api/generated/blocks';
import { useAction } from '@/api/useAction';
import { usePagedQuery } from '@/api/usePagedQuery';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { getFirstName } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { confirmAction } from '@/stores/dialogStore';

function BlockRow({
  block: { user, createdAt },
  onUnblock,
}: {
  block: UserBlock;
  onUnblock: (user: UserSummary) => void;
}) {
  const { t } = useTranslation('blocks');
  const name = getFirstName(user.displayName);
  const confirmUnblock = () =>
    confirmAction(
      {
        title: t('unblock.title', { name }),
        message: t('unblock.message'),
        confirmLabel: t('unblock.confirm', { name }),
      },
      () => onUnblock(user),
    );
  return (
    <ListGroup>
      <ListRow
        title={user.displayName}
        subtitle={t('blockedOn', { createdAt })}
        leading={<Avatar user={user} size={44} />}
        trailing={
          <Button
            label={t('unblock.action')}
            aria-label={t('unblock.confirm', { name: user.displayName })}
            variant="secondary"
            isCompact
            onPress={confirmUnblock}
          />
        }
      />
    </ListGroup>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation('blocks');
  const queryClient = useQueryClient();
  const blocks = usePagedQuery(['blocks'], (cursor) => listBlocks({ cursor }));
  const unblock = useAction((user: UserSummary) => unblockUser(user.id), {
    onSuccess(_result, user) {
      showToast({ message: t('unblock.done', { name: getFirstName(user.displayName) }) });
      void queryClient.invalidateQueries();
    },
  });

  return (
    <Screen title={t('title')} layout="fill">
      <PagedList
        query={blocks}
        gap={8}
        skeleton={{ heights: [64, 64, 64] }}
        header={
          blocks.data?.length ? (
            <AppText color="textSecondary">{t('introduction')}</AppText>
          ) : undefined
        }
        renderItem={(block) => <BlockRow block={block} onUnblock={unblock.run} />}
        empty={{
          icon: ShieldCheck,
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: () => router.push('/legal/rules') },
        }}
      />
    </Screen>
  );
}
