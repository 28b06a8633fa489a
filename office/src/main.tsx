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
        <RouterProvider router={router} />
      </ToastProvider>
    </QueryClientProvider>
  </StrictMode>,
);
