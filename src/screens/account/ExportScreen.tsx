import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ExportFormat } from '@/api/exports/api';
import { useAccountExport } from '@/api/exports/hooks';
import { IconContainer, MenuGroup, MenuRow, Screen, ScreenHeader, SegmentedControl, Text } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import { StepHeading } from '../link/StepHeading';
import { ExportFooter } from './ExportFooter';

const FORMATS: ExportFormat[] = ['json', 'csv'];

const CONTENTS = [
  { key: 'trips', icon: 'map-outline', tone: 'info' },
  { key: 'charges', icon: 'flash-outline', tone: 'success' },
  { key: 'cars', icon: 'car-sport-outline', tone: 'accent' },
  { key: 'settings', icon: 'settings-outline', tone: 'neutral' },
] as const;

export function ExportScreen({ route, navigation }: RootScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation('account');
  const [format, setFormat] = useState(route.params?.format ?? 'json');
  const accountExport = useAccountExport();
  const { status } = accountExport;

  useEffect(() => {
    if (status === 'success') triggerHaptic('success');
  }, [status]);

  return (
    <Screen
      header={<ScreenHeader title={t('export.title')} onBack={navigation.goBack} />}
      footer={<ExportFooter format={format} accountExport={accountExport} />}
    >
      <IconContainer icon="download-outline" size={56} />
      <StepHeading title={t('export.heading')} message={t('export.message')} />
      <MenuGroup>
        {CONTENTS.map(({ key, icon, tone }) => (
          <MenuRow key={key} icon={icon} tone={tone} title={t(`export.contents.${key}`)} />
        ))}
      </MenuGroup>
      {status !== 'pending' && (
        <SegmentedControl
          label={t('export.format')}
          options={FORMATS.map((value) => ({ value, label: t(`export.${value}.name`) }))}
          value={format}
          onChange={setFormat}
        />
      )}
      <Text variant="bodySmall" color="textSecondary" style={styles.note}>
        {t(`export.${format}.description`)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
});
