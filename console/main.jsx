import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { queryClient } from './services/api.js';
import { Shell } from './Shell.jsx';
import { applyTokens } from './theme.js';
import './styles/page.css';
import './styles/controls.css';
import './styles/content.css';

applyTokens(document.documentElement);
createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <Shell />
  </QueryClientProvider>,
);
