import { createFormatters } from '../../src/format/formatters';
import { createI18n } from '../../src/locales/i18n';

const { t } = createI18n('en');

/** English, kilometers and UTC. */
export const textContext = {
  t,
  formatters: createFormatters({
    t,
    language: 'en',
    timeZone: 'UTC',
    distanceUnit: 'kilometers',
  }),
};
