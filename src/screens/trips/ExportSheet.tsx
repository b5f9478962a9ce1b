import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import type { TripCount, TripExportFormat, TripSelection } from '@/api/trips/api';
import { useExportTrips } from '@/api/trips/hooks';
import { Banner, BottomSheet, MenuGroup, MenuRow, Text } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/store/connection';
import { useTheme } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import { useCountOptions } from './useCountOptions';

const FORMATS = [
  { format: 'csv', icon: 'grid-outline', tone: 'accent', countKey: 'tripCount' },
  { format: 'gpx', icon: 'map-outline', tone: 'info', countKey: 'routeCount' },
] as const;

interface ExportSheetProps {
  visible: boolean;
  title: string;
  selection: TripSelection;
  /** Undefined while unknown. */
  counts: TripCount | undefined;
  /** The file name without its extension. */
  baseName: string;
  onClose: () => void;
}

export function ExportSheet({ visible, title, ...contentProps }: ExportSheetProps): ReactElement {
  return (
    <BottomSheet visible={visible} title={title} onClose={contentProps.onClose}>
      <ExportOptions {...contentProps} />
    </BottomSheet>
  );
}

function ExportOptions({
  selection,
  counts,
  baseName,
  onClose,
}: Omit<ExportSheetProps, 'visible' | 'title'>): ReactElement {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const { units } = useFormatters();
  const getCountOptions = useCountOptions();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error, variables: activeFormat } = useExportTrips(selection, baseName);
  const errorMessage = hasErrorCode(error, 'export_needs_account') ? getErrorMessage(error) : t('export.error');

  const exportTrips = (format: TripExportFormat): void =>
    mutate(format, {
      onSuccess: () => {
        triggerHaptic('success');
        onClose();
      },
    });

  return (
    <>
      <MenuGroup>
        {FORMATS.map(({ format, icon, tone, countKey }) => {
          const count = counts?.[countKey];
          const isExporting = isPending && activeFormat === format;
          const isAvailable = count !== 0 && !isOffline;
          return (
            <MenuRow
              key={format}
              icon={icon}
              tone={isAvailable ? tone : 'neutral'}
              title={t(`export.${format}`)}
              titleColor={isAvailable ? undefined : 'textSecondary'}
              subtitle={
                count === undefined ? t(`export.${format}Purpose`) : t(`export.${format}Count`, getCountOptions(count))
              }
              trailing={isExporting && <ActivityIndicator color={colors.accent} />}
              showChevron={isAvailable && !isExporting}
              disabled={!isAvailable || isPending}
              onPress={() => exportTrips(format)}
            />
          );
        })}
      </MenuGroup>
      {isOffline && <Banner tone="warning" icon="cloud-offline-outline" message={t('export.offline')} />}
      {error && !isOffline && <Banner tone="error" message={errorMessage} />}
      {(units.distance !== 'km' || units.temp !== 'C') && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('export.metric')}
        </Text>
      )}
    </>
  );
}
