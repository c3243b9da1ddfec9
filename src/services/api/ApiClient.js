import axios from 'axios';
import {ApiError, classifyResponse} from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** Sends requests with one session's token. Each method resolves with the JSON body or rejects with an `ApiError`. */
export class ApiClient {
  constructor({apiUrl, httpAdapter, files}, {token, onSessionEnd} = {}) {
    this.baseUrl = apiUrl;
    this.files = files;
    this.token = token;
    this.onSessionEnd = onSessionEnd;
    this.headers = token ? {Authorization: `Bearer ${token}`} : {};
    this.http = axios.create({
      adapter: httpAdapter,
      baseURL: apiUrl,
      headers: this.headers,
      paramsSerializer: {indexes: null},
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
  }

  get(url, params) {
    return this.request({method: 'GET', url, params});
  }

  post(url, data) {
    return this.request({method: 'POST', url, data});
  }

  put(url, data) {
    return this.request({method: 'PUT', url, data});
  }

  patch(url, data) {
    return this.request({method: 'PATCH', url, data});
  }

  delete(url) {
    return this.request({method: 'DELETE', url});
  }

  /** Sends `file` and `fields` as a multipart form. */
  async upload({file, fields = {}, ...config}) {
    const data = new FormData();
    Object.entries(fields).forEach(([name, value]) => data.append(name, value));
    data.append('file', await this.files.createUploadPart(file));
    const headers = {'Content-Type': 'multipart/form-data'};
    return this.request({timeout: UPLOAD_TIMEOUT_MS, ...config, data, headers});
  }

  /** Saves the response to `url`, which may hold a query, as the device file `path`. */
  async download(url, path) {
    try {
      await this.files.downloadFile(path, this.baseUrl + url, this.headers);
    } catch ({message, status}) {
      throw new ApiError({
        code: status ? 'server_error' : 'unreachable',
        message,
        status,
      });
    }
    return this.files.getFileUri(path);
  }

  async request(config) {
    const response = await this.http.request(config).catch(({message}) => {
      throw new ApiError({code: 'unreachable', message});
    });
    const error = classifyResponse(response);
    if (error?.status === 401) {
      this.onSessionEnd?.();
    }
    if (error) {
      throw error;
    }
    return response.data;
  }
}
