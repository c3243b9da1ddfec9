import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

const LOCAL_FILE_NAME = 'import.csv';

// Android providers also label a CSV file as plain text or as an Excel file.
const CSV_TYPES = [types.csv, types.plainText, types.xls];

async function pickDocument() {
  try {
    const [pickedDocument] = await pick({type: CSV_TYPES});
    return pickedDocument;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const documents = {
  async pickCsvFile() {
    const pickedDocument = await pickDocument();
    if (!pickedDocument) {
      return {status: 'cancelled'};
    }
    // Access to the picked uri is temporary, and the file can be uploaded twice.
    const [copy] = await keepLocalCopy({
      files: [{uri: pickedDocument.uri, fileName: LOCAL_FILE_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return {
      status: 'picked',
      file: {
        uri: copy.localUri,
        name: pickedDocument.name ?? LOCAL_FILE_NAME,
        type: 'text/csv',
        size: pickedDocument.size ?? undefined,
      },
    };
  },
};
