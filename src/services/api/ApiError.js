import {CodedError} from '../../domain/errors';

const RETRYABLE_STATUSES = [408, 429];

/** A failed request. `status` is null if the API itself did not answer. */
export class ApiError extends CodedError {
  constructor({code, message, fields = {}, status = null}) {
    super(code, message);
    this.fields = fields;
    this.status = status;
  }

  get isUnreachable() {
    return this.status === null;
  }

  /** Whether the server rejected the request itself, so that sending it again cannot help. */
  get isRefusal() {
    return (
      this.status >= 400 &&
      this.status < 500 &&
      this.status !== 401 &&
      !RETRYABLE_STATUSES.includes(this.status)
    );
  }
}

function isJsonObject(data) {
  return typeof data === 'object' && data !== null;
}

/** Returns the error for a response, or null if it is a success from the API. */
export function classifyResponse({status, data}) {
  if (status === 204 || (status < 300 && isJsonObject(data))) {
    return null;
  }
  if (status >= 500) {
    const message = `The server answered with status ${status}.`;
    return new ApiError({code: 'server_error', message, status});
  }
  if (status >= 400 && typeof data?.code === 'string') {
    return new ApiError({...data, status});
  }
  // A Wi-Fi sign-in page or a proxy answered in the API's place.
  const message = `The response with status ${status} is not the API's JSON.`;
  return new ApiError({code: 'unreachable', message});
}
