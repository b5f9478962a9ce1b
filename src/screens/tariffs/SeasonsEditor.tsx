import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TariffLimits } from '@/api/tariffs/api';
import { Button, Card, FieldMessage, Icon, SectionTitle, Text } from '@/components';
import { layout, spacing } from '@/theme';

import { DayStripCard } from './DayStripCard';
import { findSeasonConflicts } from './form/coverage';
import { addSeason, removeSeason } from './form/edits';
import type { SeasonValues, TariffFormValues } from './form/formValues';
import { SeasonSheet } from './SeasonSheet';
import { useTariffText } from './useTariffText';
import { WindowList } from './WindowList';

interface SeasonsEditorProps {
  control: Control<TariffFormValues>;
  currency: string;
  limits: TariffLimits;
}

/** The seasons, and the day and time windows of the selected one. */
export function SeasonsEditor({ control, currency, limits }: SeasonsEditorProps): ReactElement | null {
  const { t } = useTranslation('tariffs');
  const { getSeasonName, formatDayRange, describeSeasonConflict } = useTariffText();
  const { value: seasons, onChange: setSeasons } = useController({ control, name: 'seasons' }).field;
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedIndex = Math.min(requestedIndex, seasons.length - 1);
  const season = seasons[selectedIndex];
  if (!season) return null;

  const hasSeveralSeasons = seasons.length > 1;
  const seasonName = getSeasonName(seasons, selectedIndex);
  const conflictMessages = findSeasonConflicts(seasons).map((conflict) => describeSeasonConflict(conflict, seasons));
  const conflictNotes = conflictMessages.map((message) => <FieldMessage key={message} error={message} />);

  function updateSeason(changes: Partial<SeasonValues>): void {
    setSeasons(seasons.map((entry, index) => (index === selectedIndex ? { ...entry, ...changes } : entry)));
  }

  function appendSeason(): void {
    setSeasons(addSeason(seasons, [t('seasons.summer'), t('seasons.winter')]));
    setRequestedIndex(seasons.length);
  }

  function removeSelectedSeason(): void {
    setIsSheetOpen(false);
    setSeasons(removeSeason(seasons, selectedIndex));
  }

  const addButton = seasons.length < limits.maxSeasonCount && (
    <Button compact variant="text" icon="add" label={t('seasons.add')} onPress={appendSeason} style={styles.add} />
  );

  return (
    <>
      <View style={styles.titleRow}>
        <SectionTitle title={t('seasons.title')} trailing={addButton} />
      </View>
      <View role="tablist" style={styles.cards}>
        {seasons.map((entry, index) => (
          <SeasonCard
            key={index}
            name={getSeasonName(seasons, index)}
            dates={formatDayRange(entry)}
            isSelected={index === selectedIndex}
            onPress={() => (index === selectedIndex ? setIsSheetOpen(true) : setRequestedIndex(index))}
          />
        ))}
      </View>
      {conflictNotes}
      <DayStripCard
        title={hasSeveralSeasons ? t('strip.seasonTitle', { season: seasonName }) : t('strip.title')}
        windows={season.windows}
      />
      <WindowList
        key={selectedIndex}
        windows={season.windows}
        currency={currency}
        limits={limits}
        onChange={(windows) => updateSeason({ windows })}
      />
      <SeasonSheet
        visible={isSheetOpen}
        season={season}
        placeholderName={seasonName}
        maxNameLength={limits.maxSeasonNameLength}
        onChange={updateSeason}
        onRemove={hasSeveralSeasons ? removeSelectedSeason : undefined}
        onClose={() => setIsSheetOpen(false)}
      >
        {conflictNotes}
      </SeasonSheet>
    </>
  );
}

interface SeasonCardProps {
  name: string;
  dates: string;
  isSelected: boolean;
  onPress: () => void;
}

function SeasonCard({ name, dates, isSelected, onPress }: SeasonCardProps): ReactElement {
  const { t } = useTranslation('tariffs');
  return (
    <View style={styles.cell}>
      <Card
        role="tab"
        aria-selected={isSelected}
        accessibilityHint={isSelected ? t('seasons.editHint') : undefined}
        selected={isSelected}
        onPress={onPress}
        style={styles.card}
      >
        <View style={styles.line}>
          <Text variant="titleMedium" style={styles.name}>
            {name}
          </Text>
          {isSelected && <Icon name="create-outline" size={18} color="accent" />}
        </View>
        <Text variant="bodySmall" color="textSecondary">
          {dates}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: layout.minTouchTarget, justifyContent: 'center', marginVertical: -spacing.sm },
  add: { marginRight: -spacing.md },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.cardGap },
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, gap: 2 },
  line: { flexDirection: 'row', gap: spacing.xs },
  name: { flex: 1 },
});
