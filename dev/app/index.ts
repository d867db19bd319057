import { start } from '@egx/app/start';
import { createNativeCalendar } from '@egx/app/device/native-calendar';
import { getApiUrl } from './api-url';
import { createCalendarStandIn } from './calendar-stand-in';
import { DevFrame } from './dev-frame';

start({ deviceCalendar: createNativeCalendar() ?? createCalendarStandIn(), apiUrl: getApiUrl() }, DevFrame);
