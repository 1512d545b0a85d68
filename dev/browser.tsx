import { registerRootComponent } from 'expo';

import { parseApiBaseUrl } from '@/api/parseApiBaseUrl';
import { App } from '@/App';

import { browserAdapters } from './adapters/browserAdapters';

// Each Playwright test has its own server, and stores that address before the page loads.
const address = localStorage.getItem('apiBaseUrl') ?? process.env.EXPO_PUBLIC_API_URL;
const apiBaseUrl = parseApiBaseUrl(address, { isHttpAllowed: true });

registerRootComponent(() => <App apiBaseUrl={apiBaseUrl} adapters={browserAdapters} />);
