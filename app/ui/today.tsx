import { MINUTE_MS } from '@egx/rules/durations';
import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

function getToday(): IsoDate {
  return getMarketDay(new Date());
}

const TodayContext = createContext(getToday());

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const timer = setInterval(() => setToday(getToday()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The current Cairo day. Its consumers re-render after midnight. */
export function useToday(): IsoDate {
  return use(TodayContext);
}
