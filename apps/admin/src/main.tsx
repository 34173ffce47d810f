// The console's entry.
import './zod-without-eval';
import './styles.css';
import './translations';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { replies } from './api/server';
import { LOGO_URL } from './components/Wordmark';
import { NoticeStack } from './layout/NoticeStack';
import { consoleRouter } from './router';

document.getElementById('icon')?.setAttribute('href', LOGO_URL);

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={replies}>
      <RouterProvider router={consoleRouter} />
    </QueryClientProvider>
    <NoticeStack />
  </StrictMode>
);
