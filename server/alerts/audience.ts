import { sql, type RawBuilder } from 'kysely';
import type { AlertCriteria } from './criteria';

/** A query with one column of user ids. It may repeat an id. */
export type Audience = RawBuilder<unknown>;

/** Selects the users who qualify under `criteria` and did not under `previousCriteria`. */
export function selectNewlyQualifiedUsers(
  eventId: string,
  criteria: AlertCriteria,
  previousCriteria: AlertCriteria | null,
): Audience {
  const qualifiedUsers = selectQualifiedUsers(eventId, criteria);
  if (!previousCriteria) return qualifiedUsers;
  return sql`(${qualifiedUsers}) except (${selectQualifiedUsers(eventId, previousCriteria)})`;
}

/** Selects the users who were alerted to an earlier event of the thread of `eventId`. */
export function selectThreadRecipients(eventId: string): Audience {
  const earlierEventIds = sql`
    select earlier.id from events as later join events as earlier using (thread_id)
    where later.id = ${eventId} and earlier.id <> later.id
      and ${selectFirstReportTime('earlier.id')} <= ${selectFirstReportTime('later.id')}
  `;
  return selectRecipients(earlierEventIds, eventId);
}

export function selectEventRecipients(eventId: string): Audience {
  return selectRecipients(sql`${eventId}`, eventId);
}

export function selectEditors(): Audience {
  return sql`select id from users where role = 'editor'`;
}

function selectQualifiedUsers(eventId: string, criteria: AlertCriteria): Audience {
  const audiences = [selectWatchers(criteria)];
  if (criteria.isRateBroadcast) audiences.push(sql`select id from users where rate_alerts`);
  if (criteria.isFollowUp) audiences.push(selectThreadRecipients(eventId));
  return sql.join(audiences, sql` union all `);
}

function selectWatchers({ companyIds, importance, meetsAllLevel }: AlertCriteria): Audience {
  // An anti-join hashes only the users who raised their threshold, where a join would hash all the others.
  return sql`
    select user_id from watch_items
    where company_id = any(${companyIds}) and alert_level <> 'none' and not exists (
      select from users
      where id = user_id and alert_threshold > ${importance} and not (alert_level = 'all' and ${meetsAllLevel})
    )
  `;
}

/** Leaves out the users who have since set level `none` on every stock of `eventId` that they follow. */
function selectRecipients(alertedEventIds: RawBuilder<unknown>, eventId: string): Audience {
  return sql`(
    select user_id from alert_log
    where alert_id = any(array(select id from alerts where kind = 'event' and event_id in (${alertedEventIds})))
    except
    select user_id from watch_items
    where company_id = any(array(
      select jsonb_array_elements_text(reading -> 'companyIds') from events where id = ${eventId}
    ))
    group by user_id having every(alert_level = 'none')
  )`;
}

function selectFirstReportTime(eventIdColumn: string): RawBuilder<Date> {
  return sql`(select min(published_at) from source_items where event_id = ${sql.ref(eventIdColumn)})`;
}
