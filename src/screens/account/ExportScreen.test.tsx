import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryApi } from '@dev/api';
import { FakeFiles } from '@dev/standIns/FakeFiles';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';

import { ExportScreen } from './ExportScreen';

async function renderExport(source: UnderlyingDefaultSource<Uint8Array>, format = 'json') {
  const api = createMemoryApi();
  const files = new FakeFiles();
  api.on('post', '/export', () => new ReadableStream(source));
  await renderScreen(ExportScreen, { api, adapters: { files }, params: { format } });
  return { api, files };
}

test.each([
  ['json', 'joulebook-export-2026-10-02.json', 'application/json'],
  ['csv', 'joulebook-export-2026-10-02.zip', 'application/zip'],
])('the format %s is shared as %s', async (format, name, mimeType) => {
  const start = (controller: ReadableStreamDefaultController) => {
    ['first ', 'second'].forEach((chunk) => controller.enqueue(new TextEncoder().encode(chunk)));
    controller.close();
  };
  const { api, files } = await renderExport({ start }, format);

  await pressButton(/^Create/);

  expect(await screen.findByText('Your export is complete.')).toBeOnTheScreen();
  expect(api.getRequests('post', '/export')).toMatchObject([{ body: { format } }]);
  expect(files.sharedFiles).toEqual([{ name, mimeType, content: 'first second' }]);
});

test('the downloaded size shows while the export runs', async () => {
  await renderExport({ start: (controller) => controller.enqueue(new Uint8Array(1_250_000)) });

  await pressButton(/^Create/);

  expect(await screen.findByText('1.2 MB downloaded')).toBeOnTheScreen();
});

test('Cancel stops the download without an error or a file', async () => {
  const cancel = jest.fn();
  const { files } = await renderExport({ cancel });
  await pressButton(/^Create/);

  await pressButton('Cancel');

  await waitFor(() => expect(cancel).toHaveBeenCalled());
  expect(await screen.findByRole('button', { name: /^Create/ })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(files.sharedFiles).toEqual([]);
});

test('an interrupted download shares no file', async () => {
  const { files } = await renderExport({ pull: (controller) => controller.error(new Error('Connection reset')) });

  await pressButton(/^Create/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t finish/);
  expect(files.sharedFiles).toEqual([]);
});

test('the rate limit says when to try again', async () => {
  const { api } = await renderExport({});
  api.fail('post', '/export', 429, { retryAfterSeconds: 600 });

  await pressButton(/^Create/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/10 minutes/);
});
