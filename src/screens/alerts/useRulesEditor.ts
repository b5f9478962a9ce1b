import { useState } from 'react';

import type { AlertRules } from '@/api/alerts/api';
import { useReplaceAlertRules } from '@/api/alerts/hooks';

export interface RulesEditor {
  rules: AlertRules;
  /** The failure of the last change, which `rules` no longer includes. */
  saveError: Error | null;
  updateRules(change: Partial<AlertRules>): void;
}

/** Shows each change at once and saves it. */
export function useRulesEditor(savedRules: AlertRules | undefined): RulesEditor | undefined {
  const { mutate, error } = useReplaceAlertRules();
  const [unsavedRules, setUnsavedRules] = useState<AlertRules>();
  const rules = unsavedRules ?? savedRules;
  return (
    rules && {
      rules,
      saveError: error,
      updateRules(change) {
        const nextRules = { ...rules, ...change };
        setUnsavedRules(nextRules);
        // Only the latest call's onSettled runs, so an earlier response does not undo a later change.
        mutate(nextRules, { onSettled: () => setUnsavedRules(undefined) });
      },
    }
  );
}

export function setMembership<Item>(items: Item[], item: Item, isMember: boolean): Item[] {
  const otherItems = items.filter((candidate) => candidate !== item);
  return isMember ? [...otherItems, item] : otherItems;
}
