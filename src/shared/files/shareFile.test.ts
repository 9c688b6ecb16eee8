import { printToFileAsync } from 'expo-print';

import { sharePdf } from './shareFile';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('a PDF is A4, whatever the size of the phone’s font', async () => {
  printToFileAsync.mockRejectedValue(new Error('No printer'));
  await expect(sharePdf('Test', '<p>')).rejects.toThrow('No printer');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
});
