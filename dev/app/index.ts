import { start } from '@egx/app/start';
import { getApiUrl } from './api-url';
import { DevFrame } from './dev-frame';

start({ apiUrl: getApiUrl() }, DevFrame);
