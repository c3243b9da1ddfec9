import {generatePDF} from 'react-native-html-to-pdf';
import {v4 as generateId} from 'uuid';

const A4_SIZE_IN_POINTS = {width: 595, height: 842};

export const pdf = {
  /** name is the file name shown to a recipient, with or without '.pdf'. */
  async createPdf({html, name}) {
    const {filePath} = await generatePDF({
      html,
      // Android rejects a fileName with a slash or under three characters.
      fileName: generateId(),
      ...A4_SIZE_IN_POINTS,
      // The default on iOS is grey.
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    return {
      uri: `file://${filePath}`,
      name: name.endsWith('.pdf') ? name : `${name}.pdf`,
      type: 'application/pdf',
    };
  },
};
