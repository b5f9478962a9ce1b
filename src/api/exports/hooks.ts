import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import type { ByteStream } from '@/platform/files';
import { useServices } from '@/services';

import type { ExportFormat } from './api';

const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  json: { extension: 'json', mimeType: 'application/json' },
  csv: { extension: 'zip', mimeType: 'application/zip' },
};

/** Progress moves in steps of this size, so that not every chunk causes a render. */
const PROGRESS_STEP_BYTES = 100_000;

export interface AccountExport {
  status: 'idle' | 'pending' | 'success' | 'error';
  error: Error | null;
  /** The server streams the export, so its total size is unknown. */
  receivedByteCount: number;
  start(format: ExportFormat): void;
  cancel(): void;
}

function trackProgress(stream: ByteStream, signal: AbortSignal, onProgress: (byteCount: number) => void): ByteStream {
  let byteCount = 0;
  const counter = new TransformStream<Uint8Array<ArrayBuffer>, Uint8Array<ArrayBuffer>>({
    transform(chunk, controller) {
      byteCount += chunk.byteLength;
      onProgress(byteCount - (byteCount % PROGRESS_STEP_BYTES));
      controller.enqueue(chunk);
    },
  });
  return stream.pipeThrough(counter, { signal });
}

/** Streams the full export to a file and opens the share sheet. Unmounting cancels it. */
export function useAccountExport(): AccountExport {
  const { api, clock, files } = useServices();
  const { getLocalDate } = useFormatters();
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const { status, error, mutate, reset } = useMutation({
    mutationFn: async ({ format, signal }: { format: ExportFormat; signal: AbortSignal }) => {
      const { extension, mimeType } = FILE_TYPES[format];
      const stream = await api.exports.openAccountExport(format, signal);
      await files.shareFile({
        name: `joulebook-export-${getLocalDate(clock.now())}.${extension}`,
        mimeType,
        content: trackProgress(stream, signal, setReceivedByteCount),
      });
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function start(format: ExportFormat): void {
    controllerRef.current = new AbortController();
    setReceivedByteCount(0);
    mutate({ format, signal: controllerRef.current.signal });
  }

  function cancel(): void {
    reset();
    controllerRef.current?.abort();
  }

  return { status, error, receivedByteCount, start, cancel };
}
