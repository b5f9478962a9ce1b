import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Trip } from '@/api/trips/api';
import { Card, Chip, ChipGroup, ChoiceChip, FieldTitle, showToast } from '@/components';
import { spacing } from '@/theme';

import { NoteField } from './NoteField';
import { TagEditorSheet } from './TagEditorSheet';
import { toggleTag, useTripTagEditor } from './useTripTagEditor';

const SUGGESTED_TAG_COUNT = 3;

export function TripNotesCard({ trip, style }: { trip: Trip; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation('trips');
  const editor = useTripTagEditor(trip);
  const [isEditorVisible, setIsEditorVisible] = useState(false);
  const { tags, usedTags, saveTags } = editor;
  // Sorted, so that a chip stays in place when it is toggled.
  const listedTags = [...new Set([...tags, ...usedTags.slice(0, SUGGESTED_TAG_COUNT)])].sort();

  async function saveToggledTag(tag: string): Promise<void> {
    const error = await saveTags(toggleTag(tags, tag));
    // A toast also reaches a user who has left the screen meanwhile.
    if (error) showToast(error);
  }

  return (
    <Card style={[styles.card, style]}>
      <FieldTitle title={t('tags.title')} />
      <ChipGroup>
        {listedTags.map((tag) => (
          <ChoiceChip key={tag} label={tag} selected={tags.includes(tag)} onPress={() => void saveToggledTag(tag)} />
        ))}
        <Chip label={t('tags.add')} icon="add" onPress={() => setIsEditorVisible(true)} />
      </ChipGroup>
      <FieldTitle title={t('note.title')} />
      <NoteField trip={trip} />
      <TagEditorSheet visible={isEditorVisible} editor={editor} onClose={() => setIsEditorVisible(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
