import { networkStore } from '../network';
import { raceWithTimeout } from '../timeout';

const SYNC_TIMEOUT_MS = 15_000;
const UNREGISTER_TIMEOUT_MS = 5_000;

/** How a feature that keeps an account's data on the phone takes part in sign-out. */
export interface SignOutTask {
  syncData?(userId: string): Promise<unknown>;
  /** Asked after `syncData`. `true` makes the app ask before it discards the data. */
  hasUnsentData?(userId: string): boolean;
  /** The last request of the account, made once the user has confirmed the sign-out. */
  unregisterDevice?(userId: string): Promise<unknown>;
  /** Runs whenever a session ends, and again on the next launch if it was interrupted. */
  eraseData?(userId: string): unknown;
}

export class SignOutTasks {
  private readonly taskGetters = new Set<() => SignOutTask>();

  /** Returns a function that removes the task. */
  addTask(getTask: () => SignOutTask): () => void {
    this.taskGetters.add(getTask);
    return () => void this.taskGetters.delete(getTask);
  }

  syncData(userId: string): Promise<void> {
    return this.attemptRequests((task) => task.syncData?.(userId), SYNC_TIMEOUT_MS);
  }

  hasUnsentData(userId: string): boolean {
    return this.getTasks().some((task) => task.hasUnsentData?.(userId));
  }

  unregisterDevice(userId: string): Promise<void> {
    return this.attemptRequests((task) => task.unregisterDevice?.(userId), UNREGISTER_TIMEOUT_MS);
  }

  /** One failing task does not keep the others from erasing. */
  async eraseData(userId: string): Promise<void> {
    for (const result of await this.runTasks((task) => task.eraseData?.(userId))) {
      if (result.status === 'rejected') console.warn('eraseData failed', result.reason);
    }
  }

  private getTasks(): SignOutTask[] {
    return [...this.taskGetters].map((getTask) => getTask());
  }

  private runTasks(runTask: (task: SignOutTask) => unknown) {
    return Promise.allSettled(this.getTasks().map(async (task) => runTask(task)));
  }

  /** Never rejects, because signing out has to work without a connection. */
  private async attemptRequests(sendRequest: (task: SignOutTask) => unknown, timeoutMs: number) {
    if (!networkStore.getState().isOnline) return;
    await raceWithTimeout(this.runTasks(sendRequest), timeoutMs).catch(() => {});
  }
}
