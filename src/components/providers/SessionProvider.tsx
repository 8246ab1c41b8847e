import {
  createFormatters,
  FormattersContext,
} from '@crewlight/client-core/format/formatters';
import { SessionContext } from '@crewlight/client-core/session/session-context';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/use-preferences';
import { selectSession } from '../../redux/session-slice';
import { useAppSelector } from '../../redux/store';

/** Provides the session, and the formatters for its company's time zone. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { language, distanceUnit } = usePreferences();
  const session = useAppSelector(selectSession);
  const timeZone = session?.company.timeZone ?? 'UTC';
  const formatters = useMemo(
    () => createFormatters({ t, language, timeZone, distanceUnit }),
    [t, language, timeZone, distanceUnit],
  );

  return (
    // The key unmounts all screens and open sheets together with the user or role that they belong to.
    <SessionContext
      key={`${session?.user.id}:${session?.user.role}`}
      value={session}
    >
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </SessionContext>
  );
}
