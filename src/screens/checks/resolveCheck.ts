import type { CarCheck, Checks, CheckTopic } from '@/api/checks/api';
import { i18n } from '@/i18n';
import type { CheckRequest } from '@/store/checkRequest';

import { buildAnswerText } from './answerText';
import { TOPICS } from './topics';

/** `text` is the answer when both `topic` and `car` are set, and otherwise says why there is none. */
export interface ResolvedCheck {
  text: string;
  topic?: CheckTopic;
  car?: CarCheck;
}

interface CheckContext {
  checks: Checks;
  selectedCarId: string | null;
  isOffline: boolean;
  now: Date;
}

function isSameText(first: string, second: string): boolean {
  return first.trim().toLowerCase() === second.trim().toLowerCase();
}

/** Accepts a topic's key or either of its labels, because Assistant can pass the spoken words. */
export function findTopic(text = 'status'): CheckTopic | undefined {
  return TOPICS.find((topic) =>
    [topic, i18n.t(`checks:topics.${topic}.shortLabel`), i18n.t(`checks:topics.${topic}.title`)].some((name) =>
      isSameText(name, text),
    ),
  );
}

function findCar(cars: CarCheck[], text: string | undefined, selectedCarId: string | null): CarCheck | undefined {
  if (text === undefined) {
    return cars.find(({ id }) => id === selectedCarId) ?? cars[0];
  }
  return cars.find(({ id, name }) => isSameText(id, text) || isSameText(name, text));
}

export function resolveCheck(request: CheckRequest, context: CheckContext): ResolvedCheck {
  const { checks, selectedCarId, isOffline, now } = context;
  if (checks.unavailableMessage) {
    return { text: checks.unavailableMessage };
  }
  const topic = findTopic(request.topic);
  const car = findCar(checks.cars, request.car, selectedCarId);
  if (!car) {
    return { topic, text: i18n.t('checks:messages.unknownCar', { car: request.car }) };
  }
  if (!topic) {
    return { car, text: i18n.t('checks:messages.unknownTopic', { topic: request.topic }) };
  }
  return { topic, car, text: buildAnswerText(car.answers[topic], isOffline, now) };
}
