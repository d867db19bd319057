import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useRefreshDeferral } from '../device/refresh-deferral';

/** Mounts `children`, and so starts their queries, once refreshes are not deferred. They then stay mounted. */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const isDeferred = useRefreshDeferral(({ pathname }) => pathname !== null);
  const [isMounted, setIsMounted] = useState(!isDeferred);
  if (!isDeferred && !isMounted) setIsMounted(true);
  return isMounted ? children : null;
}
