import {action, makeObservable, observable} from 'mobx';
import {getBackoffDelay} from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;
// The server sends a heartbeat every 25 seconds.
const SILENCE_TIMEOUT_MS = 60_000;

/** The WebSocket to the server. It reconnects by itself until `disconnect` is called. */
export class EventSocket {
  isConnected = false;
  socket = null;
  timer = null;
  failureCount = 0;

  constructor({client, createSocket, onConnect, onMessage}) {
    this.client = client;
    this.createSocket = createSocket;
    this.onConnect = onConnect;
    this.onMessage = onMessage;
    makeObservable(this, {
      isConnected: observable,
      disconnect: action,
      handleMessage: action,
    });
  }

  connect() {
    if (this.socket) {
      return;
    }
    const socket = this.createSocket(
      `${this.client.baseUrl.replace(/^http/, 'ws')}/ws`,
    );
    socket.onopen = () =>
      socket.send(JSON.stringify({token: this.client.token}));
    socket.onmessage = ({data}) => this.handleMessage(JSON.parse(data));
    socket.onclose = ({code}) => this.handleClose(code);
    this.socket = socket;
    this.startTimer(() => this.handleClose(), SILENCE_TIMEOUT_MS);
  }

  disconnect() {
    clearTimeout(this.timer);
    if (this.socket) {
      Object.assign(this.socket, {
        onopen: null,
        onmessage: null,
        onclose: null,
      });
      this.socket.close();
    }
    this.socket = null;
    this.isConnected = false;
  }

  startTimer(callback, delayMs) {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  handleMessage(message) {
    this.startTimer(() => this.handleClose(), SILENCE_TIMEOUT_MS);
    if (this.isConnected) {
      this.onMessage(message);
    } else {
      this.isConnected = true;
      this.failureCount = 0;
      this.onConnect();
    }
  }

  handleClose(code) {
    this.disconnect();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.client.onSessionEnd();
      return;
    }
    this.failureCount += 1;
    this.startTimer(() => this.connect(), getBackoffDelay(this.failureCount));
  }
}
