import { rawTimeZones } from '@vvo/tzdb';

import { getLocalDateTime } from '@/utils/timeZone';

export interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  city: string;
  /** The country and the zone's common name. */
  description: string;
  searchText: string;
}

/** Ignores case, accents and separators, so that "sao paulo" finds São Paulo. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[_/,-]/g, ' ')
    .toLowerCase();
}

export function getTimeZoneCity(name: string): string {
  return name.replace(/^.*\//, '').replaceAll('_', ' ');
}

/** Also describes an alias or UTC, which a device may report but the list lacks. */
function buildOption(name: string): TimeZoneOption {
  const zone =
    rawTimeZones.find((candidate) => candidate.name === name) ?? rawTimeZones.find(({ group }) => group.includes(name));
  const description = zone ? `${zone.countryName} · ${zone.alternativeName}` : name;
  const searchTerms = [name, description, zone?.abbreviation, ...(zone?.mainCities ?? []), ...(zone?.group ?? [])];
  return { name, city: getTimeZoneCity(name), description, searchText: normalizeText(searchTerms.join(' ')) };
}

/** Lists `pinnedNames` first, then the other zones by city. */
export function listTimeZones(pinnedNames: string[]): TimeZoneOption[] {
  const names = rawTimeZones
    .map(({ name }) => name)
    .sort((first, second) => (getTimeZoneCity(first) < getTimeZoneCity(second) ? -1 : 1));
  return Array.from(new Set([...pinnedNames, ...names]), buildOption);
}

export function searchTimeZones(options: TimeZoneOption[], query: string): TimeZoneOption[] {
  const words = normalizeText(query).split(/\s+/);
  return options.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

/** An older system lacks recent names, such as Europe/Kyiv, and could format no date in them. */
export function isTimeZoneSupported(name: string): boolean {
  try {
    getLocalDateTime(0, name);
    return true;
  } catch {
    return false;
  }
}
