import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNoteDraftStore } from '@/store/noteDrafts';

import { Banner } from './Banner';

/** Goes beside a sign-out button, because signing out deletes the note drafts. */
export function UnsentNotesBanner(): ReactElement | null {
  const { t } = useTranslation('trips');
  const count = useNoteDraftStore((state) => Object.keys(state.drafts).length);
  return count > 0 ? <Banner tone="warning" message={t('note.unsent', { count })} /> : null;
}
