import {action, makeObservable, observableRef} from 'mobx';

/** One server response with its loading and error state. A reload keeps the previous data. */
export class RemoteResource {
  data = undefined;
  error = null;
  isLoading = false;
  lastRequestNumber = 0;

  constructor(fetchData) {
    this.fetchData = fetchData;
    makeObservable(this, {
      data: observableRef,
      error: observableRef,
      isLoading: observableRef,
      setState: action,
    });
  }

  setState(state) {
    Object.assign(this, state);
  }

  /** Shows `data` from a write's response, and ignores the requests that began before it. */
  setData(data) {
    this.lastRequestNumber += 1;
    this.setState({data, error: null, isLoading: false});
  }

  /** Never rejects; see `error`. */
  load() {
    return this.runRequest(async () => ({data: await this.fetchData()}));
  }

  /** Applies the state that `request` resolves with, unless a later request has begun. */
  async runRequest(request) {
    const requestNumber = ++this.lastRequestNumber;
    this.setState({isLoading: true});
    const outcome = await request().catch(error => ({error}));
    if (requestNumber === this.lastRequestNumber) {
      this.setState({error: null, ...outcome, isLoading: false});
    }
  }
}
