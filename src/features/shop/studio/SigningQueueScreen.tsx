import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import type { Souvenir } from '@/api/generated/api.schemas';
import { listSigningQueue, reportSouvenirSigned } from '@/api/generated/souvenirs';
import { useAction } from '@/api/useAction';
import { usePagedQuery } from '@/api/usePagedQuery';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { Byline } from '@/components/ui/UserName';
import { MediaGallery } from '@/features/media/components/MediaGallery';
import { openReportSheet } from '@/features/reports/reportStore';
import { formatMoney } from '@/lib/format';
import { confirmAction } from '@/stores/dialogStore';
import { shopKeys } from '../shopKeys';
import { SigningSettings } from './SigningSettings';

function SigningCard({ souvenir }: { souvenir: Souvenir }) {
  const { t } = useTranslation(['souvenirs', 'common']);
  const { id, fan, title, description, media, reference } = souvenir;
  const report = useAction(() => reportSouvenirSigned(id), { invalidates: [shopKeys.all] });
  const confirmSigning = () =>
    confirmAction(
      {
        title: t('studio.confirm.title', { title }),
        message: t('studio.confirm.message'),
        confirmLabel: t('studio.confirm.action'),
      },
      report.run,
    );
  return (
    <Card>
      <HStack justify="space-between">
        <Byline user={fan} subtitle={`${reference} · ${formatMoney(souvenir.signingFeeCents)}`} />
        <IconButton
          icon={Flag}
          label={t('common:report')}
          onPress={() =>
            openReportSheet({
              targetType: 'souvenir',
              targetId: id,
              author: fan,
              text: description,
            })
          }
        />
      </HStack>
      <VStack gap={4}>
        <AppText variant="title3">{title}</AppText>
        <AppText color="textSecondary">{description}</AppText>
      </VStack>
      <MediaGallery key={id} assets={media} />
      {souvenir.signingReportedAt ? (
        <Notice icon={Check} tone="success" title={t('studio.reported')} />
      ) : (
        <Button
          label={t('studio.markSigned')}
          icon={PenLine}
          variant="inverse"
          isCompact
          isLoading={report.isPending}
          onPress={confirmSigning}
        />
      )}
    </Card>
  );
}

export function SigningQueueScreen() {
  const { t } = useTranslation('souvenirs');
  return (
    <Screen title={t('plural')} isTitleLarge layout="fill">
      <PagedList
        query={usePagedQuery(shopKeys.studio('souvenirs'), (cursor) =>
          listSigningQueue({ cursor }),
        )}
        header={<SigningSettings />}
        renderItem={(souvenir) => <SigningCard souvenir={souvenir} />}
        empty={{ icon: PenLine, title: t('studio.emptyTitle'), message: t('studio.emptyMessage') }}
      />
    </Screen>
  );
}
