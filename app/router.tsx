import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

// In a module of its own, so that Fast Refresh does not run `start` again when a route is added.
const routes = require.context('./routes', true, /\.tsx?$/);

export function Router(): ReactNode {
  return <ExpoRoot context={routes} />;
}
