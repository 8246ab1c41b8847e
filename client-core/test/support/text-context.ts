import { createI18n } from '../../src/locales/i18n';
import { buildFormatters } from './build-formatters';

/** English, kilometers and UTC. */
export const textContext = {
  t: createI18n('en').t,
  formatters: buildFormatters({ timeZone: 'UTC' }),
};
