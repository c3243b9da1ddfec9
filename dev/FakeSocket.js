/** Stands in for a WebSocket. A test scripts what the server does. */
export class FakeSocket {
  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  /** Accepts the connection and sends the first heartbeat, as the server does. */
  emitOpen(revision = 0) {
    this.onopen?.();
    this.emitMessage({type: 'heartbeat', revision});
  }

  emitMessage(message) {
    this.onmessage?.({data: JSON.stringify(message)});
  }

  emitClose(code = 1006) {
    this.isClosed = true;
    this.onclose?.({code});
  }
}
