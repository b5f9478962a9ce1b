import { TEST_NOW } from '@dev/api/fixtures/time';
import { subMinutes } from 'date-fns';
import fc from 'fast-check';

import { formatSpokenAge } from './answerText';
import { parseCheckLink } from './checkLinks';
import { findTopic } from './resolveCheck';

it.each([
  [-5, 'Just now'],
  [0, 'Just now'],
  [1, 'One minute ago'],
  [59, '59 minutes ago'],
  [60, 'One hour ago'],
  [179, 'Two hours ago'],
  [24 * 60, 'One day ago'],
  [40 * 24 * 60, '40 days ago'],
])('says an age of %i minutes as "%s"', (ageMinutes, expected) => {
  expect(formatSpokenAge(subMinutes(TEST_NOW, ageMinutes).toISOString(), TEST_NOW)).toBe(expected);
});

it.each([
  [undefined, 'status'],
  [' TIRES ', 'tires'],
  ['range', 'battery'],
  ['locks and windows', 'locks'],
  ['constructor', undefined],
])('finds the topic of %p', (text, expected) => {
  expect(findTopic(text)).toBe(expected);
});

it.each([
  ['joulebook://check', { shouldSpeak: false }],
  ['joulebook://check/?topic=&car=', { shouldSpeak: false }],
  ['joulebook://check?speak=true&topic=tires&car=Red+One', { topic: 'tires', car: 'Red One', shouldSpeak: true }],
  ['joulebook://checkout?topic=tires', null],
  ['joulebook://car?car=/check', null],
])('parses %s', (url, expected) => {
  expect(parseCheckLink(url)).toEqual(expected);
});

it('parses any query without throwing, and limits the length of its values', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (text) => {
      expect(parseCheckLink(`joulebook://check?topic=%${text}`)?.topic?.length).toBeLessThanOrEqual(80);
    }),
    { seed: 1 },
  );
});
