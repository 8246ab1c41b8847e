import { ScreenVisibilityContext } from '@crewlight/client-core/hooks/screen-visibility';
import { startLiveUpdates } from '@crewlight/client-core/realtime/live-updates';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useDocumentVisibility } from '@mantine/hooks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { useConsoleDispatch } from '../store/hooks';
import { DocumentTitle } from './DocumentTitle';
import { getFeatures } from './features';
import { FormattersProvider } from './FormattersProvider';
import { NavigationRail } from './NavigationRail';
import { OfflineBanner } from './OfflineBanner';
import classes from './SignedInLayout.module.css';

export function SignedInLayout() {
  const { t } = useTranslation();
  const { user } = useSession();
  const dispatch = useConsoleDispatch();
  const isVisible = useDocumentVisibility() === 'visible';

  useEffect(() => dispatch(startLiveUpdates()), [dispatch]);

  return (
    <FormattersProvider>
      <DocumentTitle />
      <div className={classes.layout}>
        <a href="#page" className={classes.skipLink}>
          {t('webConsole.skipToContent')}
        </a>
        <NavigationRail />
        <div className={classes.content}>
          <OfflineBanner />
          <main id="page" className={classes.page}>
            <ScreenVisibilityContext value={isVisible}>
              <Outlet />
            </ScreenVisibilityContext>
          </main>
        </div>
      </div>
      {getFeatures(user.role).map(
        ({ Background }, index) => Background && <Background key={index} />,
      )}
    </FormattersProvider>
  );
}
