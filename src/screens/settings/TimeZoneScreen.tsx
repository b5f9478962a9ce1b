import { FlashList } from '@shopify/flash-list';
import { getCalendars } from 'expo-localization';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount, useUpdateAccount } from '@/api/account/hooks';
import { Banner, EmptyState, Icon, MenuRow, Screen, ScreenHeader, TextField } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { RootScreenProps } from '@/navigation/types';
import { spacing, useTheme } from '@/theme';

import { isTimeZoneSupported, listTimeZones, searchTimeZones, type TimeZoneOption } from './timeZones';

export function TimeZoneScreen({ navigation }: RootScreenProps<'TimeZone'>): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const savedName = useAccount().data?.timezone;
  const deviceName = getCalendars()[0].timeZone;
  const update = useUpdateAccount();
  const [query, setQuery] = useState('');
  const [isUnsupported, setIsUnsupported] = useState(false);
  const options = useMemo(
    () => listTimeZones([savedName, deviceName].filter((name) => name != null)),
    [savedName, deviceName],
  );

  function saveTimeZone(name: string): void {
    const isSupported = isTimeZoneSupported(name);
    setIsUnsupported(!isSupported);
    if (isSupported) update.mutate({ timezone: name }, { onSuccess: navigation.goBack });
  }

  function renderOption({ item: { name, city, description } }: { item: TimeZoneOption }): ReactElement {
    const isSaving = update.isPending && update.variables.timezone === name;
    const checkmark = name === savedName && <Icon name="checkmark-circle" size={24} color="accent" />;
    return (
      <MenuRow
        role="radio"
        aria-checked={name === savedName}
        title={city}
        subtitle={description}
        value={name === deviceName ? t('timeZone.device') : undefined}
        trailing={isSaving ? <ActivityIndicator color={colors.accent} /> : checkmark}
        showChevron={false}
        disabled={update.isPending}
        onPress={() => saveTimeZone(name)}
      />
    );
  }

  const searchField = (
    <View style={styles.search}>
      <TextField
        hideLabel
        label={t('timeZone.search')}
        placeholder={t('timeZone.search')}
        hint={t('timeZone.hint')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
        suffix={<Icon name="search-outline" color="textSecondary" />}
      />
      {isUnsupported && <Banner tone="error" message={t('timeZone.unsupported')} />}
      {update.error && <Banner tone="error" message={getErrorMessage(update.error)} />}
    </View>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('timeZone.title')} onBack={navigation.goBack} />}
      banner={searchField}
      scrollable={false}
    >
      <FlashList
        data={searchTimeZones(options, query)}
        renderItem={renderOption}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <EmptyState icon="globe-outline" title={t('timeZone.emptyTitle')} message={t('timeZone.emptyMessage')} />
        }
        contentContainerStyle={{ paddingBottom: bottom }}
      />
    </Screen>
  );
}

function RowDivider(): ReactElement {
  return <Divider bold horizontalInset />;
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm },
});
