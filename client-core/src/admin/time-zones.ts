import moment from 'moment-timezone';
import { searchItems } from '../format/search-items';

export interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  city: string;
  /** The current offset, such as `UTC+01:00`. */
  offset: string;
}

export function getTimeZoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns `currentName` first, then the device's zone, UTC, and every country's zones by city. */
export function listTimeZones(currentName: string): TimeZoneOption[] {
  const countryZoneNames = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country))
    .sort((first, second) =>
      getTimeZoneCity(first) < getTimeZoneCity(second) ? -1 : 1,
    );
  return [
    ...new Set([currentName, moment.tz.guess(), 'UTC', ...countryZoneNames]),
  ].map(name => ({
    name,
    city: getTimeZoneCity(name),
    offset: moment.tz(name).format('[UTC]Z'),
  }));
}

export function searchTimeZones(
  zones: readonly TimeZoneOption[],
  query: string,
): TimeZoneOption[] {
  return searchItems(zones, query, zone => [zone.city, zone.name, zone.offset]);
}
