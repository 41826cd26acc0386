import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { exportStrings } from '@/constants/strings/export';
import { convertStory } from '@/dev/testing/appActions';
import { STORY_TITLE } from '@/dev/testing/fixtures';
import { advanceTime, pressControl, renderApp } from '@/dev/testing/renderApp';
import { EXPORT_FORMATS } from '@/lib/export/exportFormats';

/** Opens the Export sheet from the Reader's menu, and picks PDF. */
async function openPdfExport() {
  const app = await renderApp();
  await convertStory(app);
  await pressControl('More');
  await pressControl('Export');
  if (Platform.OS === 'ios') await pressControl('Format');
  fireEvent(
    screen.getAllByLabelText('Format').at(-1)!,
    'valueChange',
    'pdf',
    EXPORT_FORMATS.indexOf('pdf')
  );
  return app.services;
}

/** Starts a PDF export, and returns the function that lets the printer finish. */
async function startSlowExport() {
  const { pdfPrinter, shareSheet } = await openPdfExport();
  let resolvePrint = (_bytes: Uint8Array) => {};
  jest
    .spyOn(pdfPrinter, 'printHtml')
    .mockReturnValue(new Promise((resolve) => (resolvePrint = resolve)));
  await pressControl('Export');

  async function finishPrinting() {
    await act(async () => resolvePrint(new Uint8Array()));
    await advanceTime(300);
  }
  return { shareSheet, finishPrinting };
}

it('closes and shares a file of the chosen format', async () => {
  const { shareSheet } = await openPdfExport();

  await pressControl('Export');

  expect(shareSheet.sharedFiles).toMatchObject([
    { fileName: `${STORY_TITLE}.pdf`, mimeType: 'application/pdf' },
  ]);
  expect(screen.queryByText(exportStrings.includeNotes)).toBeNull();
});

it('leaves notes out by default', async () => {
  await openPdfExport();

  expect(screen.getByRole('switch', { name: 'Include my notes' })).not.toBeChecked();
});

it('shows progress while the file is made', async () => {
  await startSlowExport();

  expect(screen.getByRole('progressbar', { name: exportStrings.exporting })).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  const { shareSheet, finishPrinting } = await startSlowExport();

  await pressControl('Cancel');
  await finishPrinting();

  expect(shareSheet.sharedFiles).toEqual([]);
});

it('can be tried again after the printer fails', async () => {
  const { pdfPrinter, shareSheet } = await openPdfExport();
  jest.spyOn(pdfPrinter, 'printHtml').mockRejectedValueOnce(new Error('Print failed'));

  await pressControl('Export');
  expect(screen.getByText(exportStrings.errors.printFailed)).toBeOnTheScreen();
  await pressControl('Export');

  expect(shareSheet.sharedFiles).toHaveLength(1);
});
