import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { FramePage } from './FramePage';

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchInterval: 1000, retry: false, networkMode: 'always' },
  },
});

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <FramePage
      apiUrl={process.env.EXPO_PUBLIC_PREVIEW_API_URL!}
      inboxUrl={process.env.EXPO_PUBLIC_PREVIEW_INBOX_URL!}
    />
  </QueryClientProvider>,
);
