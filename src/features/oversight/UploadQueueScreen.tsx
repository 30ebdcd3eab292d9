import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { HStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { formatRelativeTime } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { RejectionForm } from './components/RejectionForm';
import { UploadDetails } from './components/UploadDetails';
import { UploadTile } from './components/UploadTile';
import { UPLOAD_PAGE_SIZE, usePendingUploads, useUploadDecision } from './hooks/useOversight';

export function UploadQueueScreen() {
  const { t } = useTranslation(['oversight', 'common']);
  const query = usePendingUploads();
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const [openId, setOpenId] = useState<string>();
  const [rejectedIds, setRejectedIds] = useState<string[]>([]);
  const decision = useUploadDecision((decidedIds) => {
    setMarkedIds(markedIds.filter((id) => !decidedIds.includes(id)));
    setRejectedIds([]);
    setOpenId(undefined);
  });

  const openUpload = query.data?.find(({ id }) => id === openId);
  const cleanIds = query.data?.filter(({ isFlagged }) => !isFlagged).map(({ id }) => id) ?? [];
  // A colleague may have decided a marked upload in the meantime.
  const selectedIds = markedIds.filter((id) => cleanIds.includes(id));
  const selectIds = (ids: string[]) => setMarkedIds(ids.slice(0, UPLOAD_PAGE_SIZE));
  const toggleId = (id: string) =>
    selectIds(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );

  function startRejection(mediaIds: string[]) {
    setOpenId(undefined);
    setRejectedIds(mediaIds);
  }

  const renderDecisionButtons = (mediaIds: string[], approveLabel: string) => (
    <>
      <Button
        label={t('uploads.reject')}
        icon={X}
        variant="danger"
        isFlexible
        onPress={() => startRejection(mediaIds)}
      />
      <Button
        label={approveLabel}
        icon={Check}
        isFlexible
        isLoading={decision.isPending}
        onPress={() => decision.run({ mediaIds, decision: { status: 'approved' } })}
      />
    </>
  );

  const footer = cleanIds.length > 0 && (
    <ActionBar>
      {selectedIds.length > 0 ? (
        renderDecisionButtons(
          selectedIds,
          t('uploads.approveSelected', { count: selectedIds.length }),
        )
      ) : (
        <Button
          label={t('uploads.selectClean')}
          icon={CheckCheck}
          variant="secondary"
          isFlexible
          onPress={() => selectIds(cleanIds)}
        />
      )}
    </ActionBar>
  );

  return (
    <Screen
      eyebrow={t('common:staffConsole')}
      title={t('uploads.title')}
      layout="fill"
      headerRight={
        selectedIds.length > 0 && (
          <TextLink label={t('uploads.clearSelection')} onPress={() => setMarkedIds([])} />
        )
      }
      footer={footer}
    >
      <PagedList
        query={query}
        columnCount={3}
        gap={8}
        skeleton={{ heights: [150, 150, 150] }}
        header={
          query.data?.length ? (
            <AppText variant="caption" color="textSecondary">
              {t('uploads.order')}
            </AppText>
          ) : undefined
        }
        renderItem={(upload) => (
          <UploadTile
            upload={upload}
            isSelected={selectedIds.includes(upload.id)}
            onOpen={() => setOpenId(upload.id)}
            onToggle={() => toggleId(upload.id)}
          />
        )}
        empty={{
          icon: CircleCheck,
          title: t('uploads.emptyTitle'),
          message: t('uploads.emptyMessage'),
          action: { label: t('common:goBack'), onPress: navigateBack },
        }}
      />
      <Sheet
        isOpen={openUpload !== undefined}
        onClose={() => setOpenId(undefined)}
        title={openUpload && t(`uploads.purposes.${openUpload.purpose}`)}
        subtitle={
          openUpload &&
          `${openUpload.owner.displayName} · ${formatRelativeTime(openUpload.createdAt)}`
        }
      >
        {openUpload && (
          <>
            <UploadDetails upload={openUpload} />
            <HStack>{renderDecisionButtons([openUpload.id], t('uploads.approve'))}</HStack>
          </>
        )}
      </Sheet>
      <Sheet
        isOpen={rejectedIds.length > 0}
        onClose={() => setRejectedIds([])}
        title={t('uploads.rejectionTitle')}
        subtitle={t('uploads.rejectionHint')}
      >
        <RejectionForm
          uploadCount={rejectedIds.length}
          isPending={decision.isPending}
          onReject={(rejectionReason) =>
            decision.run({
              mediaIds: rejectedIds,
              decision: { status: 'rejected', rejectionReason },
            })
          }
        />
      </Sheet>
    </Screen>
  );
}
