import type { Database } from '@egx/server/platform/db/database';
import type { Runtime } from '@egx/server/runtime';
import { kebabCase } from 'es-toolkit';
import { sql } from 'kysely';
import { CommandError } from '../../tooling/errors';

/** Replaces a segment such as `:COMI` with the company's id, and one such as `:dividend` with an event's. */
export async function resolveRoute({ db, companies }: Runtime, route: string): Promise<string> {
  const name = /\/:(\w+)/.exec(route)?.[1];
  if (!name) return route;
  const company = name === name.toUpperCase() ? companies.getDirectory().findBySymbol(name) : undefined;
  return route.replace(`:${name}`, company?.id ?? (await findTopEventId(db, name)));
}

/** Returns the most important, then newest, event of `topic`. */
async function findTopEventId(db: Database, topic: string): Promise<string> {
  const event = await db
    .selectFrom('events')
    .select('id')
    .where('status', '=', 'published')
    .where(sql<boolean>`reading ->> 'topic' = ${topic}`)
    .orderBy('importance', 'desc')
    .orderBy('rankedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!event) throw new CommandError(`No published event has the topic "${topic}".`);
  return event.id;
}

export function getRouteName(route: string): string {
  return kebabCase(route) || 'feed';
}
