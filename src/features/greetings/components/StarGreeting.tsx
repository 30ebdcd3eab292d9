import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GreetingOrder } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { VideoRecorder } from '@/features/camera/VideoRecorder';
import { pickMedia, type PickedFile } from '@/features/media/pickMedia';
import { openReportSheet } from '@/features/reports/reportStore';
import { formatDay } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { useHasPassed } from '@/lib/useServerTime';
import { toDisplayedDeadline } from '../deadlines';
import { useVideoSubmission } from '../hooks/useVideoSubmission';
import { DeclineSheet } from './DeclineSheet';
import { useGreetingTitle } from './GreetingCard';
import { GreetingHeading } from './GreetingHeading';
import { getStage, GreetingStatusPill } from './GreetingStatusPill';
import { GreetingVideo } from './GreetingVideo';
import { RequestCard } from './RequestCard';
import { SubmissionBar } from './SubmissionBar';

const MAX_VIDEO_SECONDS = 180;

const NOTICES = {
  waiting: { icon: Clock, tone: 'warning' },
  inReview: { icon: Hourglass, tone: 'warning' },
  rejected: { icon: CircleAlert, tone: 'danger' },
  delivered: { icon: CircleCheck, tone: 'success' },
  declined: { icon: CircleAlert, tone: 'neutral' },
  overdue: { icon: CircleAlert, tone: 'danger' },
  refunded: { icon: CircleAlert, tone: 'neutral' },
} as const;

function StageNotice({ order }: { order: GreetingOrder }) {
  const { t } = useTranslation(['greetings', 'media']);
  const stage = getStage(order, true);
  if (stage === 'draft' || stage === 'paid') return null;
  const dueAt = toDisplayedDeadline(order.dueAt);
  const reason = t(`media:rejectionReasons.${order.video?.rejectionReason}`, {
    defaultValue: t('media:rejectionReasons.other'),
  });
  return (
    <Notice
      {...NOTICES[stage]}
      title={t(`star.${stage}.title`, { dueAt })}
      message={t(`star.${stage}.message`, { dueAt, reason })}
    />
  );
}

function RecordingPrompt({ order }: { order: GreetingOrder }) {
  const { t } = useTranslation('greetings');
  return (
    <>
      <AppText variant="label" color="warning">
        {[
          t(`occasions.${order.occasion}`),
          formatDay(order.occasionDate),
          t('from', { name: order.fan.displayName }),
        ].join(' · ')}
      </AppText>
      <AppText variant="title3">{useGreetingTitle(order)}</AppText>
      <AppText>{order.request?.note}</AppText>
    </>
  );
}

function GalleryButton({ onPicked }: { onPicked: (file: PickedFile) => void }) {
  const { t } = useTranslation('media');
  const pickVideo = () =>
    pickMedia('gallery', ['video'], 1).then(
      (files) => files.forEach((file) => onPicked(file)),
      () => showToast({ message: t('pickFailed'), tone: 'danger' }),
    );
  return (
    <Button
      label={t('chooseFromGallery')}
      icon={Images}
      variant="plain"
      onPress={() => void pickVideo()}
    />
  );
}

function ReportButton({ order: { id, fan, request } }: { order: GreetingOrder }) {
  const { t } = useTranslation();
  if (!request) return null;
  const target = { targetType: 'greeting', targetId: id, author: fan, text: request.note } as const;
  return <IconButton icon={Flag} label={t('report')} onPress={() => openReportSheet(target)} />;
}

interface StarGreetingProps {
  order: GreetingOrder;
  onRefresh: () => Promise<unknown>;
}

export function StarGreeting({ order, onRefresh }: StarGreetingProps) {
  const { t } = useTranslation('greetings');
  const [task, setTask] = useState<'record' | 'decline'>();
  const submission = useVideoSubmission(order.id);
  const title = useGreetingTitle(order);
  const isOverdue = useHasPassed(order.dueAt);
  const stage = getStage(order, true);
  const canRecord = (stage === 'waiting' || stage === 'rejected') && !isOverdue;
  const closeTask = () => setTask(undefined);
  useUnsavedChangesGuard(task === 'record' || submission.upload !== undefined);

  if (task === 'record') {
    return (
      <VideoRecorder
        title={title}
        maxSeconds={MAX_VIDEO_SECONDS}
        prompt={<RecordingPrompt order={order} />}
        confirmLabel={t('star.send')}
        onConfirm={(file) => {
          submission.sendVideo(file);
          closeTask();
        }}
        onClose={closeTask}
      />
    );
  }

  const actionBar = canRecord && (
    <ActionBar>
      <Button label={t('decline.open')} variant="secondary" onPress={() => setTask('decline')} />
      <Button label={t('star.record')} icon={Video} isFlexible onPress={() => setTask('record')} />
    </ActionBar>
  );
  return (
    <Screen
      title={t('star.title')}
      glow="warning"
      headerRight={<ReportButton order={order} />}
      footer={submission.upload ? <SubmissionBar submission={submission} /> : actionBar}
      onRefresh={onRefresh}
    >
      <GreetingHeading
        user={order.fan}
        eyebrow={t('from', { name: order.fan.displayName })}
        title={title}
      >
        <GreetingStatusPill order={order} />
      </GreetingHeading>
      <StageNotice order={order} />
      <RequestCard order={order} />
      {canRecord && !submission.upload && <GalleryButton onPicked={submission.sendVideo} />}
      {order.video && !canRecord && <GreetingVideo video={order.video} />}
      <DeclineSheet order={order} isOpen={task === 'decline'} onClose={closeTask} />
    </Screen>
  );
}
