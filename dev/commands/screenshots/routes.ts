import type { Database } from '@egx/server/platform/db/database';
import { kebabCase } from 'es-toolkit';
import { CommandError } from '../../tooling/errors';

/** Replaces a segment such as `:dividend` with the id of the most important, then newest, event of that topic. */
export async function resolveRoute(db: Database, route: string): Promise<string> {
  const topic = /\/:(\w+)/.exec(route)?.[1];
  if (!topic) return route;
  const events = await db
    .selectFrom('events')
    .select(['id', 'reading'])
    .where('status', '=', 'published')
    .orderBy('importance', 'desc')
    .orderBy('rankedAt', 'desc')
    .execute();
  const event = events.find(({ reading }) => reading.topic === topic);
  if (!event) throw new CommandError(`No published event has the topic "${topic}".`);
  return route.replace(`:${topic}`, event.id);
}

export function getRouteName(route: string): string {
  return kebabCase(route) || 'feed';
}
