import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Answer } from '@/api/checks/api';
import { i18n } from '@/i18n';
import { getAgeMs } from '@/utils/freshness';

const AGE_UNITS = [
  { name: 'days', durationMs: millisecondsInDay },
  { name: 'hours', durationMs: millisecondsInHour },
  { name: 'minutes', durationMs: millisecondsInMinute },
] as const;

/** Returns the age as the start of a sentence: "Two hours ago". */
export function formatSpokenAge(observedAt: string, now: Date): string {
  const ageMs = getAgeMs(observedAt, now);
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!unit) {
    return i18n.t('checks:age.now');
  }
  const count = Math.floor(ageMs / unit.durationMs);
  const numberWords = i18n.t('checks:age.numberWords', { returnObjects: true });
  return i18n.t(`checks:age.${unit.name}`, { count, number: numberWords[count] ?? count });
}

/** Joins the intro, the age of the data and the report. app-intents/Checks.swift does the same for Siri. */
export function buildAnswerText(answer: Answer, isOffline: boolean, now: Date): string {
  const { intro, report } = isOffline ? answer.offline : answer.online;
  return report && answer.observedAt ? `${intro} ${formatSpokenAge(answer.observedAt, now)} ${report}` : intro;
}
