import type { TimeZone } from '@/services/api/generated';

/** Names that people search for, where the time zone database uses another. */
const aliasesByCountry: Partial<Record<string, string>> = {
  'Britain (UK)': 'United Kingdom Great England Scotland Wales',
  'United States': 'USA',
};

/** `America/Los_Angeles` becomes "Los Angeles". The sign of an `Etc/GMT` name is the opposite of its offset. */
export function formatTimeZoneName(name: string): string {
  const lastPart = name.slice(name.lastIndexOf('/') + 1);
  return lastPart.replace(/_/g, ' ').replace('GMT-', 'UTC+').replace('GMT+', 'UTC−');
}

/** The server's time zone database can be newer than the phone's. */
export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function splitWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return unaccentedText
    .toLowerCase()
    .split(/[\s/_(),.'’-]+/)
    .filter(Boolean);
}

function containsWords(text: string, prefixes: string[]): boolean {
  const words = splitWords(text);
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Returns the zones that match every word of `searchText`: matches by city first, then alphabetically. */
export function searchTimeZones(timeZones: TimeZone[], searchText: string): TimeZone[] {
  const prefixes = splitWords(searchText);
  return timeZones
    .filter(({ name, country, region }) =>
      containsWords([name, country, region, aliasesByCountry[country]].join(' '), prefixes),
    )
    .map((timeZone) => {
      const city = formatTimeZoneName(timeZone.name);
      return { timeZone, sortKey: `${containsWords(city, prefixes) ? 0 : 1}${city}` };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ timeZone }) => timeZone);
}
