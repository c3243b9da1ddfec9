/** Stands in for `network` and `appState`: a value that the app subscribes to and a test sets. */
export class FakeSignal {
  listeners = new Set();

  constructor(value) {
    this.value = value;
  }

  subscribe(listener) {
    this.listeners.add(listener);
    listener(this.value);
    return () => this.listeners.delete(listener);
  }

  setValue(value) {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }
}
