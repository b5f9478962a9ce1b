import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { MaxFontScaleContext, PINNED_MAX_FONT_SCALE, Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** Defaults to `detail` when `onBack` is given. */
  variant?: 'tab' | 'detail';
  onBack?: () => void;
  backIcon?: 'back' | 'close';
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  variant = onBack ? 'detail' : 'tab',
  backIcon,
  actions,
}: ScreenHeaderProps): ReactElement {
  if (variant === 'tab') {
    return (
      <HeaderRow>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <View style={[styles.actions, styles.tabActions]}>{actions}</View>
      </HeaderRow>
    );
  }
  return (
    <CenteredHeader onBack={onBack} backIcon={backIcon} actions={actions}>
      <Text role="heading" variant="titleMedium" align="center" numberOfLines={2} style={styles.detailTitle}>
        {title}
      </Text>
    </CenteredHeader>
  );
}

interface StepHeaderProps {
  /** Counts from 1. */
  step: number;
  stepCount: number;
  onBack?: () => void;
  actions?: ReactNode;
}

export function StepHeader({ step, stepCount, onBack, actions }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <CenteredHeader onBack={onBack} actions={actions}>
      <View accessible role="img" aria-label={t('step', { step, stepCount })} style={styles.steps}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.step, { backgroundColor: index < step ? colors.accent : colors.sliderTrack }]}
          />
        ))}
      </View>
    </CenteredHeader>
  );
}

function CenteredHeader({
  onBack,
  backIcon = 'back',
  actions,
  children,
}: Pick<ScreenHeaderProps, 'onBack' | 'backIcon' | 'actions'> & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderRow>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={backIcon === 'back' ? 'chevron-back' : 'close'}
            label={t(`actions.${backIcon}`)}
            onPress={onBack}
          />
        )}
      </View>
      {children}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </HeaderRow>
  );
}

function HeaderRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
      <View style={styles.header}>{children}</View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: layout.headerHeight, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flex: 1, minWidth: layout.minTouchTarget },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  tabActions: { flex: 1 },
  detailTitle: { flexShrink: 1 },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { width: 28, height: 4, borderRadius: radius.full },
});
