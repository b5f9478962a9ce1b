import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOfflineError } from '@/api/errors';
import { MAX_NOTE_LENGTH, type Trip } from '@/api/trips/api';
import { useNoteDraftSender } from '@/api/trips/hooks';
import { Banner, TextField } from '@/components';
import { useServices } from '@/services';
import { setNoteDraft, useNoteDraftStore } from '@/store/noteDrafts';

import { useCountOptions } from '../useCountOptions';

const AUTOSAVE_DELAY_MS = 1000;

/** Each keystroke goes to a persisted draft, which stays until the server confirms it. */
export function NoteField({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const { t: tCommon } = useTranslation();
  const { t: tApp } = useTranslation('app');
  const { isReadOnly } = useServices();
  const [isEditRefused, setIsEditRefused] = useState(false);
  const getCountOptions = useCountOptions();
  const tripId = trip.id;
  const draft = useNoteDraftStore((state) => state.drafts[tripId]);
  const { sendDraft, error, savedNote } = useNoteDraftSender();

  useEffect(() => {
    if (draft === undefined) return;
    const timer = setTimeout(() => void sendDraft(tripId), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, sendDraft, tripId]);
  useEffect(() => () => void sendDraft(tripId), [sendDraft, tripId]);

  const note = draft ?? trip.note;
  const isUnsent = draft !== undefined && error !== null;

  function getHint(): string | undefined {
    if (isEditRefused) return tApp('errors.read_only');
    if (isUnsent) return isOfflineError(error) ? t('note.offline') : undefined;
    if (note.length >= MAX_NOTE_LENGTH) return t('note.limit', getCountOptions(MAX_NOTE_LENGTH));
    return draft === undefined && savedNote === note ? t('note.saved') : undefined;
  }

  return (
    <>
      <TextField
        hideLabel
        multiline
        label={t('note.title')}
        placeholder={t('note.placeholder')}
        value={note}
        hint={getHint()}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(text) => (isReadOnly ? setIsEditRefused(true) : setNoteDraft(tripId, text))}
        onBlur={() => void sendDraft(tripId)}
      />
      {isUnsent && !isOfflineError(error) && (
        <Banner
          tone="error"
          message={t('note.saveError')}
          action={{ label: tCommon('actions.retry'), onPress: () => void sendDraft(tripId) }}
        />
      )}
    </>
  );
}
