/** What the users were told and what the harness injected. The checks compare the server with it. */
export class Journal {
  /**
   * `{state, total}` by the order's unique `customerName`, which also identifies a duplicate that
   * has another id. `state` is 'confirmed', 'rejected', or 'unknown' after a crash during the write.
   */
  ordersByName = new Map();
  /** The total after each edit, by the edit's unique `notes`. */
  totalsByNotes = new Map();
  /** `{type, orderId, state}` by entry id. `state` is 'confirmed', 'withdrawn' or 'unknown'. */
  changesById = new Map();
  /** The ids of the writes that the server answered with 200, whether or not the phone saw it. */
  acceptedIds = new Set();
  violations = [];
  counts = {};
  lastLabelNumber = 0;

  generateLabel(prefix) {
    return `${prefix} ${++this.lastLabelNumber}`;
  }

  incrementCount(name) {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  setChangeStates(entries, state) {
    for (const {id, type, orderId} of entries) {
      this.changesById.set(id, {type, orderId, state});
    }
  }
}
