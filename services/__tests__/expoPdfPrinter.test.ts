import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { expoPdfPrinter } from '@/services/native/expoPdfPrinter';

const mockFile = { bytes: async () => new Uint8Array([1, 2]), delete: jest.fn() };

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));

it('returns the bytes of the printed file and deletes it', async () => {
  expect(await expoPdfPrinter.printHtml('<p>Ebb</p>')).toEqual(new Uint8Array([1, 2]));
  expect(mockFile.delete).toHaveBeenCalled();
});

it('takes margins from an option on iOS and from the document on Android', async () => {
  const iosOptions = {
    html: '<p>Ebb</p><style>@page { margin: 0; }</style>',
    margins: { top: 54, right: 54, bottom: 54, left: 54 },
  };

  await expoPdfPrinter.printHtml('<p>Ebb</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? iosOptions : { html: '<p>Ebb</p>' }
  );
});
