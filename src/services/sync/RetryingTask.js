import {getBackoffDelay} from './backoff';

/**
 * Runs `task` one run at a time. Requests made during a run cause one more run.
 * A run that throws is repeated with backoff.
 */
export class RetryingTask {
  constructor(task) {
    this.task = task;
    this.currentRun = null;
    this.isRerunRequested = false;
    this.isStopped = false;
    this.failureCount = 0;
    this.timer = null;
  }

  /** Runs now. Resolves, never rejects, once a run that began after this call has ended. */
  run() {
    this.isRerunRequested = true;
    this.currentRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.currentRun;
  }

  /** Runs after `delayMs`, unless a run is already scheduled. */
  schedule(delayMs) {
    if (!this.isStopped) {
      this.timer ??= setTimeout(() => {
        this.timer = null;
        this.run();
      }, delayMs);
    }
  }

  /** Resolves once the run in progress, if any, has ended. */
  async stop() {
    this.isStopped = true;
    this.cancelTimer();
    await this.currentRun;
  }

  cancelTimer() {
    clearTimeout(this.timer);
    this.timer = null;
  }

  async runWhileRequested() {
    while (this.isRerunRequested && !this.isStopped) {
      this.isRerunRequested = false;
      this.cancelTimer();
      try {
        await this.task();
        this.failureCount = 0;
      } catch {
        this.failureCount += 1;
        this.schedule(getBackoffDelay(this.failureCount));
      }
    }
    this.currentRun = null;
  }
}
