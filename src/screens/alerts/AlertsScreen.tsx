import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlertRules } from '@/api/alerts/hooks';
import { IconButton, LoadError, MenuGroup, Screen, ScreenHeader, SectionTitle, SkeletonCards } from '@/components';
import { spacing } from '@/theme';

import { HomeCard } from '../home/HomeCard';
import { PermissionBanner, SaveErrorBanner } from './banners';
import { CategoriesGroup } from './CategoriesGroup';
import { QuietHoursGroup } from './QuietHoursGroup';
import { SwitchRow } from './SwitchRow';
import { ThresholdsGroup } from './ThresholdsGroup';
import { type RulesEditor, useRulesEditor } from './useRulesEditor';

const SKELETON_CARD_HEIGHTS = [410, 168, 226];

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const query = useAlertRules();
  const editor = useRulesEditor(query.data);
  const recentAlertsButton = (
    <IconButton icon="time-outline" label={t('recent.title')} onPress={() => navigation.navigate('RecentAlerts')} />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} actions={recentAlertsButton} />}
      banner={editor?.saveError && <SaveErrorBanner error={editor.saveError} />}
    >
      <PermissionBanner />
      <LoadError query={query} title={t('loadError')} />
      {query.isPending && <SkeletonCards heights={SKELETON_CARD_HEIGHTS} />}
      {editor && <AlertSettings {...editor} />}
    </Screen>
  );
}

function AlertSettings(editor: RulesEditor): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <>
      <CategoriesGroup {...editor} />
      <QuietHoursGroup {...editor} />
      <View style={styles.section}>
        <SectionTitle title={t('home')} />
        <HomeCard />
      </View>
      <ThresholdsGroup {...editor} />
      <MenuGroup title={t('delivery.title')}>
        <SwitchRow
          icon="mail-outline"
          tone="info"
          title={t('delivery.email')}
          subtitle={t('delivery.emailHint')}
          isOn={editor.rules.isEmailEnabled}
          onChange={(isEmailEnabled) => editor.updateRules({ isEmailEnabled })}
        />
      </MenuGroup>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
