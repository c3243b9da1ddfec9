import {action, makeObservable, observableRef} from 'mobx';
import {v4 as generateId} from 'uuid';
import {CodedError} from '../domain/errors';
import * as importsApi from '../services/api/imports';

const MAX_FILE_BYTE_COUNT = 10 * 1024 * 1024;

/** One CSV file on its way from preview to import. No method rejects; see `failure`. */
export class ProductImportStore {
  file = null;
  options = {store: null, updateStock: true};
  preview = null;
  /** The stock levels that the file would replace, also while `updateStock` is false. */
  stockChangeCount = 0;
  result = null;
  /** `{step, uploadedFraction}` during a request. `step` is 'previewing' or 'importing'. */
  progress = null;
  /** `{step, error}` of the last request. */
  failure = null;
  importId = null;

  constructor(businessStore) {
    this.client = businessStore.client;
    this.sync = businessStore.sync;
    makeObservable(this, {
      file: observableRef,
      options: observableRef,
      preview: observableRef,
      stockChangeCount: observableRef,
      result: observableRef,
      progress: observableRef,
      failure: observableRef,
      setState: action,
    });
  }

  /** The number of products that the previewed file adds or updates. */
  get changedProductCount() {
    const {products} = this.preview.counts;
    return products.new + products.updated;
  }

  setState(state) {
    Object.assign(this, state);
  }

  selectFile(file) {
    this.setState({file, preview: null, stockChangeCount: 0, result: null});
    return this.changeOptions({store: null, updateStock: true});
  }

  changeOptions(changes) {
    // Retries share the id, so that the server applies this file and these options once.
    this.importId = generateId();
    this.setState({options: {...this.options, ...changes}});
    return this.loadPreview();
  }

  loadPreview() {
    return this.sendFile('previewing', async request => {
      const preview = await importsApi.previewImport(this.client, request);
      const {stockChangeCount} = request.updateStock ? preview.counts : this;
      this.setState({preview, stockChangeCount});
    });
  }

  applyImport() {
    return this.sendFile('importing', async request => {
      const result = await importsApi.applyImport(this.client, {
        id: this.importId,
        ...request,
      });
      this.setState({result});
      this.sync.refresh();
    });
  }

  async sendFile(step, sendRequest) {
    const onUploadProgress = ({progress: uploadedFraction = 0}) =>
      this.progress && this.setState({progress: {step, uploadedFraction}});
    this.setState({progress: {step, uploadedFraction: 0}, failure: null});
    try {
      if (this.file.size > MAX_FILE_BYTE_COUNT) {
        throw new CodedError(
          'import_file_too_large',
          `file.size ${this.file.size} exceeds ${MAX_FILE_BYTE_COUNT} bytes.`,
        );
      }
      await sendRequest({file: this.file, ...this.options, onUploadProgress});
    } catch (error) {
      this.setState({failure: {step, error}});
    } finally {
      this.setState({progress: null});
    }
  }
}
