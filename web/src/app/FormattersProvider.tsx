import {
  createFormatters,
  FormattersContext,
} from '@crewlight/client-core/format/formatters';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../store/hooks';

export function FormattersProvider({ children }: PropsWithChildren) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { timeZone } = useSession().company;
  const { distanceUnit } = usePreferences();
  const formatters = useMemo(
    () => createFormatters({ t, language, timeZone, distanceUnit }),
    [t, language, timeZone, distanceUnit],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
