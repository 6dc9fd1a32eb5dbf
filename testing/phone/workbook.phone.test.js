import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { spreadsheetWorkbook } from '@/testing/foreignLogs';
import { picker } from './fakeDocumentPicker';

configure({ asyncUtilTimeout: 20_000 });

// Phones have neither kind of worker, which the workbook library would start for a sheet of this size.
jest.mock('worker_threads', () => ({}));

test('a workbook is picked and previewed', async () => {
  expect(globalThis.Worker).toBeUndefined();
  renderRouter('./src/navigations', { initialUrl: '/import' });
  picker.choice = { name: 'Shots.xlsx', bytes: spreadsheetWorkbook(2000) };
  const choose = await screen.findByRole('button', { name: 'Choose file', disabled: false });
  await act(async () => void fireEvent.press(choose));
  expect(await screen.findByText(/2,000 added/)).toBeTruthy();
});
