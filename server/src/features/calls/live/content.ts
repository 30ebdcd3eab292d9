import type { AppContext } from '../../../context.js';
import { runTransaction } from '../../../db/transaction.js';
import type { ContentHandlers, ReportEvent } from '../../cases/content-handler.js';
import { endRoom } from '../../rooms/service.js';
import { captureMemberFrame } from '../../rooms/still-frame.js';
import { getCallPath } from '../slots.js';
import {
  changeCall,
  findCall,
  findSide,
  getOtherSide,
  isCallRunning,
  lockCall,
  updateCall,
} from './call.js';
import { saveCallImage } from './save-image.js';
import { applyReportDecision } from './settlement.js';
import { syncCall } from './sync.js';

/** Forwarding stops first; the room ends only after the frame, which needs the reported feed. */
async function endReportedCall(context: AppContext, { targetId: slotId, reporterId }: ReportEvent) {
  const participant = { slotId, userId: reporterId };
  const reportedId = await changeCall(context, participant, async (context, call, side) => {
    if (!isCallRunning(call)) return undefined;
    const stop = { stopCause: 'report', stoppedBy: reporterId, stoppedAt: new Date() } as const;
    await updateCall(context, call, stop);
    await syncCall(context, slotId);
    return call.userIds[getOtherSide(side)];
  });
  if (!reportedId) return;

  const image = await captureMemberFrame(context, slotId, reportedId);
  await changeCall(context, participant, async (context, call) => {
    if (image) {
      const evidence = { slotId, image, ownerId: reportedId, purpose: 'call_evidence' } as const;
      await updateCall(context, call, { evidenceMediaId: await saveCallImage(context, evidence) });
    }
    await endRoom(context, slotId);
    await syncCall(context, slotId);
  });
}

export const callContentHandlers: ContentHandlers<'call'> = {
  call: {
    async findContent(context, id, reporterId) {
      const call = await findCall(context, id);
      const reporterSide = call && findSide(call, reporterId ?? call.stoppedBy ?? call.userIds.fan);
      if (!call || !reporterSide) return undefined;
      const { namePronunciation, note } = call.slot;
      const evidenceId =
        call.stoppedBy === call.userIds[reporterSide] ? call.evidenceMediaId : null;
      return {
        authorId: call.userIds[getOtherSide(reporterSide)],
        text: reporterSide === 'star' ? [namePronunciation, note].filter(Boolean).join('\n') : '',
        mediaIds: [evidenceId, call.photoMediaId].flatMap((mediaId) => mediaId ?? []),
        visibility: 'visible',
        audienceCount: 1,
        path: getCallPath(id),
      };
    },

    onReported: endReportedCall,

    async onReportDecided(context, { targetId, ...decision }) {
      await runTransaction(context, async (context) => {
        const call = await lockCall(context, targetId);
        if (call) await applyReportDecision(context, call, decision);
        await syncCall(context, targetId);
      });
    },
  },
};
