/** @import {ImportPreview, ImportResult} from './schema' */

// Covers a 10 MB upload on slow mobile data and the import of 20,000 rows.
const IMPORT_TIMEOUT_MS = 600_000;
const TEMPLATE_NAME = 'jualan-product-template.csv';

function uploadCsv(client, url, {file, onUploadProgress, ...values}) {
  const fields = Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [name, String(value)]),
  );
  return client.upload({
    method: 'POST',
    url,
    file,
    fields,
    onUploadProgress,
    timeout: IMPORT_TIMEOUT_MS,
  });
}

/** @returns {Promise<ImportPreview>} */
export const previewImport = (client, request) =>
  uploadCsv(client, '/imports/products/preview', request);

/** @returns {Promise<ImportResult>} */
export const applyImport = (client, request) =>
  uploadCsv(client, '/imports/products', request);

/** @returns {Promise<{uri: string, name: string, type: string}>} */
export const downloadTemplate = async client => ({
  uri: await client.download(
    '/imports/products/template',
    `templates/${TEMPLATE_NAME}`,
  ),
  name: TEMPLATE_NAME,
  type: 'text/csv',
});
