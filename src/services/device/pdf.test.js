import {generatePDF} from 'react-native-html-to-pdf';

import {pdf} from './pdf';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

test.each(['receipt', 'receipt.pdf'])(
  'createPdf with name %s returns receipt.pdf',
  async name => {
    generatePDF.mockResolvedValue({filePath: '/cache/1.pdf'});

    expect(await pdf.createPdf({html: '<p>RM25.00</p>', name})).toEqual({
      uri: 'file:///cache/1.pdf',
      name: 'receipt.pdf',
      type: 'application/pdf',
    });
  },
);

test('createPdf rejects on a native error', async () => {
  generatePDF.mockRejectedValue(new Error('Invalid htmlString parameter'));

  await expect(pdf.createPdf({html: '', name: 'receipt'})).rejects.toThrow(
    'Invalid htmlString',
  );
});
