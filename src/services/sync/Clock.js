const OFFSET_KEY = 'clockOffsetMs';

/** The phone's time, corrected by its last measured offset from the server. */
export class Clock {
  constructor(storage, getDeviceTime = () => Date.now()) {
    this.storage = storage;
    this.getDeviceTime = getDeviceTime;
    this.offsetMs = 0;
  }

  async load() {
    this.offsetMs = (await this.storage.read(OFFSET_KEY)) ?? 0;
  }

  /** Returns an ISO 8601 time. */
  getCurrentTime() {
    return new Date(this.getDeviceTime() + this.offsetMs).toISOString();
  }

  /** Calls `sendRequest` and measures the offset from the `serverTime` in its result. */
  async measureOffset(sendRequest) {
    const sentAt = this.getDeviceTime();
    const result = await sendRequest();
    const serverTime = Date.parse(result.serverTime);
    // The server read its clock between sending and receiving, so the offset lies in this range.
    const minOffsetMs = serverTime - this.getDeviceTime();
    const maxOffsetMs = serverTime - sentAt;
    const offsetMs = Math.min(
      Math.max(this.offsetMs, minOffsetMs),
      maxOffsetMs,
    );
    if (Number.isFinite(offsetMs) && offsetMs !== this.offsetMs) {
      this.offsetMs = offsetMs;
      await this.storage.write(OFFSET_KEY, offsetMs);
    }
    return result;
  }
}
