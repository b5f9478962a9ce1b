import { useTranslation } from 'react-i18next';

import { MAX_TAG_COUNT, type Trip } from '@/api/trips/api';
import { useTripTags, useUpdateTrip } from '@/api/trips/hooks';
import { useErrorMessage } from '@/hooks/useErrorMessage';

export interface TripTagEditor {
  /** Includes an edit that is still being saved. */
  tags: string[];
  /** The car's tags, most used first. */
  usedTags: string[];
  /** Resolves to the reason why the change was refused, or to null once it is saved. */
  saveTags: (tags: string[]) => Promise<string | null>;
}

export function toggleTag(tags: string[], tag: string): string[] {
  return tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag];
}

export function useTripTagEditor(trip: Trip): TripTagEditor {
  const { t } = useTranslation('trips');
  const getErrorMessage = useErrorMessage();
  const { data: usedTags = [] } = useTripTags(trip.carId);
  const { mutateAsync, isPending, variables } = useUpdateTrip();

  async function saveTags(tags: string[]): Promise<string | null> {
    if (tags.length > MAX_TAG_COUNT) return t('tags.limit', { count: MAX_TAG_COUNT });
    try {
      await mutateAsync({ tripId: trip.id, tags });
      return null;
    } catch (error) {
      return t('tags.saveError', { reason: getErrorMessage(error) });
    }
  }

  return { tags: (isPending && variables.tags) || trip.tags, usedTags, saveTags };
}
