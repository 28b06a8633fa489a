import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api';
import { ToastProvider } from './kit';
import { router } from './shell/router';
import './styles/index.css';
import { applyPalette } from './styles/palette';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');

applyPalette();
createRoot(container).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <ToastProvider>
        {/* No page suspends, so a transition would only delay a page's first request. */}
        <RouterProvider router={router} useTransitions={false} />
      </ToastProvider>
    </QueryClientProvider>
  </StrictMode>,
);
