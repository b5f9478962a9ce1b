import type { ByteStream } from '@/platform/files';

import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type ExportFormat = Schema<'AccountExportRequest'>['format'];

export interface ExportsApi {
  openAccountExport(format: ExportFormat, signal: AbortSignal): Promise<ByteStream>;
}

export function createExportsApi(http: HttpClient): ExportsApi {
  return {
    openAccountExport: (format, signal) =>
      http.post('/export', { body: { format }, responseType: 'stream', signal }) as Promise<ByteStream>,
  };
}
