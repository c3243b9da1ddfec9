import {getLocalDate} from '../domain/time';
import * as exportsApi from '../services/api/exports';

export const EXPORT_DIRECTORY = 'exports';

/** Shares the file that `downloadFile(path)` saves, then deletes it, as it may hold customer data. */
async function shareDownload({files, share}, name, downloadFile) {
  const path = `${EXPORT_DIRECTORY}/${name}`;
  try {
    const uri = await downloadFile(path);
    await share.shareFile({uri, name, type: 'text/csv'});
  } finally {
    await files.deleteFile(path);
  }
}

/** `range` is `{from, to}`: local dates, both included. */
export function shareOrdersExport({client, root}, range) {
  const name = `jualan-orders-${range.from}-to-${range.to}.csv`;
  return shareDownload(root.services, name, path =>
    exportsApi.downloadOrders(client, range, path),
  );
}

export function shareProductsExport({client, root}) {
  const name = `jualan-products-${getLocalDate(root.clock.getCurrentTime())}.csv`;
  return shareDownload(root.services, name, path =>
    exportsApi.downloadProducts(client, path),
  );
}
