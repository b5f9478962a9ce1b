import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TAG_LENGTH } from '@/api/trips/api';
import { BottomSheet, Button, ChipGroup, ChoiceChip, TextField } from '@/components';

import { toggleTag, type TripTagEditor } from './useTripTagEditor';

interface TagEditorSheetProps {
  visible: boolean;
  editor: TripTagEditor;
  onClose: () => void;
}

export function TagEditorSheet({ visible, editor, onClose }: TagEditorSheetProps): ReactElement {
  const { t } = useTranslation('trips');
  return (
    <BottomSheet visible={visible} title={t('tags.editorTitle')} onClose={onClose}>
      <TagForm editor={editor} onDone={onClose} />
    </BottomSheet>
  );
}

function TagForm({
  editor: { tags, usedTags, saveTags },
  onDone,
}: {
  editor: TripTagEditor;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation('trips');
  const { t: tCommon } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const newTag = text.trim().toLowerCase();
  const listedTags = [...new Set([...usedTags, ...tags])];

  async function submitForm(): Promise<void> {
    if (newTag === '') return onDone();
    setIsSaving(true);
    const saveError = await saveTags([...new Set([...tags, newTag])]);
    setIsSaving(false);
    setError(saveError);
    if (saveError === null) onDone();
  }

  return (
    <>
      {listedTags.length > 0 && (
        <ChipGroup>
          {listedTags.map((tag) => (
            <ChoiceChip
              key={tag}
              label={tag}
              selected={tags.includes(tag)}
              onPress={() => void saveTags(toggleTag(tags, tag)).then(setError)}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        label={t('tags.newTag')}
        placeholder={t('tags.placeholder')}
        value={text}
        error={error ?? undefined}
        maxLength={MAX_TAG_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={newTag === '' ? tCommon('actions.done') : t('tags.submit')}
        loading={isSaving}
        onPress={() => void submitForm()}
      />
    </>
  );
}
