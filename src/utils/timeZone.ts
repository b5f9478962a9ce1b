/** A Date, an ISO 8601 timestamp or epoch milliseconds. */
export type Instant = Date | string | number;

export interface LocalDateTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes, too slow for each row of a list.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** Returns the calendar date and wall-clock time of `instant` in the IANA zone `timeZone`. */
export function getLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const parts = getFormat(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  // With `hour12: false`, some engines number the first hour of the day 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}
