import { getRemainingHoldMs, MAX_BATCH_SIZE, type QueuedCompletion } from './completionQueue';
import { createSerialTask } from './createSerialTask';
import { RealtimeSocket, type ServerFrame } from './RealtimeSocket';

const POLL_INTERVAL_MS = 10_000;
/** Frames that arrive together, such as one `joined` per learner, cause one refetch. */
const REFETCH_DELAY_MS = 30;

/** The engine's view of the app's state. Requests resolve to false when they should be retried. */
interface SyncHost {
  getQueuedCompletions: () => readonly QueuedCompletion[];
  uploadCompletions: (batch: QueuedCompletion[]) => Promise<boolean>;
  getCachedLearnerIds: () => readonly string[];
  syncSchedule: (learnerId: string) => Promise<boolean>;
  /** Refetches the data of the open caregiver screens. */
  refetchQueries: () => void;
}

/** Decides when to download schedules and upload completions, for one token. */
export class SyncEngine {
  private readonly socket: RealtimeSocket;
  private readonly staleLearnerIds = new Set<string>();
  private readonly downloadTask = createSerialTask(() => this.downloadStaleSchedules());
  private readonly uploadTask = createSerialTask(() => this.uploadNextBatch());
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private refetchTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly host: SyncHost,
    connection: { url: string; token: string },
  ) {
    this.socket = new RealtimeSocket({
      ...connection,
      onFrame: (frame) => this.handleFrame(frame),
      onDisconnect: () => this.syncEverything(),
    });
  }

  startSync(): void {
    this.pollTimer = setInterval(() => {
      if (!this.socket.isConnected) this.syncEverything();
    }, POLL_INTERVAL_MS);
    this.resumeSync();
  }

  stopSync(): void {
    clearInterval(this.pollTimer);
    clearTimeout(this.refetchTimer);
    this.socket.closeSocket();
    this.downloadTask.cancelRuns();
    this.uploadTask.cancelRuns();
  }

  /** For when the app returns to the foreground or the network changes. */
  resumeSync(): void {
    this.socket.ensureConnection();
    this.syncEverything();
  }

  setRooms(learnerIds: readonly string[]): void {
    this.socket.setRooms(learnerIds);
  }

  syncSchedules(learnerIds: readonly string[]): Promise<void> {
    for (const learnerId of learnerIds) this.staleLearnerIds.add(learnerId);
    return this.downloadTask.requestRun();
  }

  flushCompletionQueue(): Promise<void> {
    return this.uploadTask.requestRun();
  }

  /** A connected socket reports this phone's own writes too. */
  handleLocalWrite(): void {
    if (!this.socket.isConnected) this.refreshServerData();
  }

  private syncEverything(): void {
    void this.flushCompletionQueue();
    this.refreshServerData();
  }

  private refreshServerData(): void {
    void this.syncSchedules(this.host.getCachedLearnerIds());
    this.scheduleRefetch();
  }

  private handleFrame({ type, learner_id }: ServerFrame): void {
    if (type === 'authenticated') void this.flushCompletionQueue();
    if (learner_id !== undefined) void this.syncSchedules([learner_id]);
    this.scheduleRefetch();
  }

  private scheduleRefetch(): void {
    this.refetchTimer ??= setTimeout(() => {
      this.refetchTimer = undefined;
      this.host.refetchQueries();
    }, REFETCH_DELAY_MS);
  }

  private async downloadStaleSchedules(): Promise<number | null> {
    const learnerIds = this.host.getCachedLearnerIds().filter((learnerId) => this.staleLearnerIds.has(learnerId));
    this.staleLearnerIds.clear();
    await Promise.all(
      learnerIds.map(async (learnerId) => {
        if (!(await this.host.syncSchedule(learnerId))) this.staleLearnerIds.add(learnerId);
      }),
    );
    return this.staleLearnerIds.size > 0 ? POLL_INTERVAL_MS : null;
  }

  private async uploadNextBatch(): Promise<number | null> {
    const readyItems = this.host.getQueuedCompletions().filter((item) => getRemainingHoldMs(item, Date.now()) === 0);
    if (readyItems.length > 0 && !(await this.host.uploadCompletions(readyItems.slice(0, MAX_BATCH_SIZE)))) {
      return POLL_INTERVAL_MS;
    }
    const holdDurations = this.host.getQueuedCompletions().map((item) => getRemainingHoldMs(item, Date.now()));
    return holdDurations.length > 0 ? Math.min(...holdDurations) : null;
  }
}
