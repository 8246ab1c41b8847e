import { createFormatters } from '../../src/format/formatters';
import { createI18n } from '../../src/locales/i18n';

export function buildFormatters({
  language = 'en',
  timeZone = 'Europe/Berlin',
  distanceUnit = 'kilometers',
} = {}) {
  const { t } = createI18n(language);
  return createFormatters({ t, language, timeZone, distanceUnit });
}
