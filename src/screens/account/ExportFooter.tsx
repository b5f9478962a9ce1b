import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ApiError } from '@/api/errors';
import type { ExportFormat } from '@/api/exports/api';
import type { AccountExport } from '@/api/exports/hooks';
import { Banner, Button, Card, MenuRow } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme';

const BYTES_PER_MEGABYTE = 1_000_000;

interface ExportFooterProps {
  format: ExportFormat;
  accountExport: AccountExport;
}

export function ExportFooter({ format, accountExport }: ExportFooterProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { status, error, receivedByteCount, start, cancel } = accountExport;

  if (status === 'pending') {
    const size = formatNumber(receivedByteCount / BYTES_PER_MEGABYTE, 1);
    return (
      <Card padded={false} aria-busy>
        <MenuRow
          leading={<ActivityIndicator color={colors.accent} />}
          title={receivedByteCount > 0 ? t('export.progress', { size }) : t('export.preparing')}
          subtitle={t('export.keepOpen')}
          value={<Button compact variant="tonal" label={t('common:actions.cancel')} onPress={cancel} />}
        />
      </Card>
    );
  }
  return (
    <>
      {status === 'success' && <Banner tone="success" message={t('export.done')} />}
      {error && (
        <Banner tone="error" message={error instanceof ApiError ? getErrorMessage(error) : t('export.interrupted')} />
      )}
      <Button icon="download-outline" label={t(`export.${format}.start`)} onPress={() => start(format)} />
    </>
  );
}
