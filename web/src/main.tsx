import '@fontsource/noto-sans/400.css';
import '@fontsource/noto-sans/500.css';
import '@fontsource/noto-sans/600.css';
import '@mantine/core/styles.layer.css';
import '@mantine/dates/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/global.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { RouterProvider } from 'react-router/dom';
import { LanguageProvider } from './app/LanguageProvider';
import { createConsoleRouter } from './app/router';
import { createConsoleStore } from './store/store';
import { ThemeProvider } from './theme/ThemeProvider';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the id "root"');
}

createRoot(rootElement).render(
  <StrictMode>
    <Provider store={createConsoleStore()}>
      <LanguageProvider>
        <ThemeProvider>
          {/* Live updates would keep interrupting a navigation that renders as a transition. */}
          <RouterProvider
            router={createConsoleRouter()}
            useTransitions={false}
          />
        </ThemeProvider>
      </LanguageProvider>
    </Provider>
  </StrictMode>,
);
