import { ApiError } from '@/api/ApiError';
import { RoomCloseReason, type RoomStateEvent } from '@/api/generated/api.schemas';
import type { ClientEvent } from '@/api/realtimeClient';
import type { WebRtcServices } from '@/services/webrtc';
import { createListenerSet } from './listenerSet';
import { RoomSession, type SessionSample } from './RoomSession';
import {
  INITIAL_ROOM_STATE,
  type LocalInput,
  type RoomClient,
  type RoomEndReason,
  type RoomState,
  type Signalling,
} from './types';

const RETRY_STEP_MS = 500;
const MAX_RETRY_DELAY_MS = 2000;

interface Dependencies {
  signalling: Signalling;
  webRtc: WebRtcServices;
  createId: () => string;
}

/** Everything from one `join` until `leave` or the end. */
interface Visit {
  roomId: string;
  clientId: string;
  isRejoin: boolean;
  cleanups: (() => void)[];
}

function findEndReason(error: unknown): RoomEndReason | undefined {
  if (!(error instanceof ApiError)) return undefined;
  if (error.code === 'room_closed') {
    const reason = Object.values(RoomCloseReason).find((value) => value === error.details.reason);
    return reason === 'interrupted' ? undefined : reason;
  }
  return error.code === 'not_found' || error.code.startsWith('account_') ? 'forbidden' : undefined;
}

/** A `RoomClient` on the app's own socket. After any failure it starts a new session. */
export class SignalledRoomClient implements RoomClient {
  private readonly endListeners = createListenerSet<RoomEndReason>();
  private readonly stateListeners = createListenerSet<RoomState>();
  private readonly levelListeners = createListenerSet<number>();
  private state = INITIAL_ROOM_STATE;
  private input: LocalInput = { isMicrophoneOn: true, isCameraOn: true, isReady: true };
  private visit: Visit | undefined;
  private session: RoomSession | undefined;
  /** The present session's latest state from the server. */
  private serverState: RoomStateEvent | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  readonly onEnd = this.endListeners.add;
  readonly onStateChange = this.stateListeners.add;
  readonly onMicrophoneLevel = this.levelListeners.add;

  constructor(private readonly dependencies: Dependencies) {}

  join(roomId: string): void {
    const { signalling, createId } = this.dependencies;
    this.leave();
    const cleanups = [
      signalling.subscribe((event) => this.handleEvent(event)),
      signalling.holdFastReconnect(),
    ];
    this.visit = { roomId, clientId: createId(), isRejoin: false, cleanups };
    this.failureCount = 0;
    this.state = INITIAL_ROOM_STATE;
    this.updateState({});
    this.startSession();
  }

  leave(): void {
    this.visit?.cleanups.forEach((cleanup) => cleanup());
    this.visit = undefined;
    this.closeSession();
  }

  setLocalInput(input: LocalInput): void {
    this.input = input;
    if (input.microphoneTrack) input.microphoneTrack.enabled = input.isMicrophoneOn;
    if (input.cameraTrack) input.cameraTrack.enabled = input.isCameraOn;
    this.applyLocalInput();
  }

  private applyLocalInput(): void {
    this.session?.applyLocalInput(this.input, this.serverState?.role === 'publisher');
  }

  private updateState(changes: Partial<RoomState>): void {
    const state = { ...this.state, ...changes };
    const tracks = state.isVideoSuspended ? undefined : this.session?.videoTracks;
    const publishers = state.publishers.map((publisher) => ({
      ...publisher,
      videoTrack: tracks?.get(publisher.feedId ?? ''),
    }));
    this.state = { ...state, publishers };
    this.stateListeners.emit(this.state);
  }

  /** While the socket is down, its next `ready` event starts the session. */
  private startSession(): void {
    const { signalling, webRtc, createId } = this.dependencies;
    if (!this.visit || this.session || !signalling.isReady) return;
    const { roomId, clientId, isRejoin } = this.visit;
    this.session = new RoomSession({
      sessionId: createId(),
      signalling,
      webRtc,
      onTracksChange: () => this.updateState({}),
      onSample: (sample) => this.handleSample(sample),
      // A stall usually means that the network changed, which also strands the socket.
      onStall: () => signalling.reconnect(),
      onFailure: (error) => this.handleFailure(error),
    });
    this.session.join({ roomId, clientId, isRejoin }, this.input);
  }

  private closeSession(): void {
    const { session } = this;
    clearTimeout(this.retryTimer);
    this.session = this.serverState = undefined;
    if (!session) return;
    session.close();
    // The server also closes the session with the socket, or at the next join.
    this.dependencies.signalling
      .sendCommand('room_leave', { sessionId: session.id })
      .catch(() => undefined);
  }

  private restartSession(): void {
    this.closeSession();
    this.updateState({ status: 'reconnecting', quality: undefined, isVideoSuspended: false });
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, RETRY_STEP_MS * this.failureCount++);
    this.retryTimer = setTimeout(() => this.startSession(), delayMs);
  }

  private endVisit(endReason: RoomEndReason): void {
    this.leave();
    this.updateState({ status: 'ended', endReason, isForwarding: false, publishers: [] });
    this.endListeners.emit(endReason);
  }

  private handleFailure(error: unknown): void {
    // After the join, `not_found` means only that the server closed this session.
    const endReason = this.session?.hasJoined ? undefined : findEndReason(error);
    if (endReason) this.endVisit(endReason);
    else this.restartSession();
  }

  private handleSample({ quality, isVideoSuspended, microphoneLevel }: SessionSample): void {
    this.levelListeners.emit(microphoneLevel);
    if (quality) this.failureCount = 0;
    if (quality === this.state.quality && isVideoSuspended === this.state.isVideoSuspended) return;
    this.updateState({ quality, isVideoSuspended });
  }

  private handleServerState(event: RoomStateEvent): void {
    const { role, isForwarding, isMutedByHost, connectedCount, publishers } = event;
    const hasRoleChanged = this.serverState?.role !== role;
    this.serverState = event;
    if (this.visit) this.visit.isRejoin = true;
    if (hasRoleChanged) this.applyLocalInput();
    const status = 'connected';
    this.updateState({ status, role, isForwarding, isMutedByHost, connectedCount, publishers });
  }

  private handleEvent(event: ClientEvent): void {
    if (event.type === 'ready') return this.startSession();
    if (event.type === 'disconnected') return this.restartSession();
    if (!('sessionId' in event) || event.sessionId !== this.session?.id) return;
    if (event.type === 'room_state') this.handleServerState(event);
    if (event.type === 'room_offer') this.session.answerOffer(event);
    if (event.type !== 'room_closed') return;
    if (event.reason === 'interrupted') this.restartSession();
    else this.endVisit(event.reason);
  }
}
