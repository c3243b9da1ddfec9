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
    this.scheduledDelayMs = Infinity;
  }

  /** Runs now and restarts the backoff. Resolves, never rejects, once that run has ended. */
  run() {
    this.failureCount = 0;
    return this.requestRun();
  }

  requestRun() {
    this.isRerunRequested = true;
    this.currentRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.currentRun;
  }

  /** Runs after `delayMs`, unless a run with no longer a delay is already scheduled. */
  schedule(delayMs) {
    if (!this.isStopped && delayMs < this.scheduledDelayMs) {
      this.cancelTimer();
      this.scheduledDelayMs = delayMs;
      this.timer = setTimeout(() => this.requestRun(), delayMs);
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
    this.scheduledDelayMs = Infinity;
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
