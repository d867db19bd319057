import { start } from './start';
import { parseApiUrl } from './api/api-url';

start({ apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL) });
