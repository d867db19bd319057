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

/** Selects the recipients of alerts who still follow one of `companyIds`. News of the whole market has none. */
export function selectRemainingRecipients(
  alertIds: number[] | RawBuilder<number[]>,
  companyIds: string[],
): Audience {
  return sql`
    select user_id from alert_log
    where alert_id = any(${alertIds}) and (${companyIds.length === 0} or exists (
      select from watch_items
      where watch_items.user_id = alert_log.user_id and company_id = any(${companyIds}) and alert_level <> 'none'
    ))
  `;
}

export function excludeRecipients(audience: Audience, alertId: number): Audience {
  return sql`(${audience}) except select user_id from alert_log where alert_id = ${alertId}`;
}

export function selectEditors(): Audience {
  return sql`select id from users where role = 'editor'`;
}

function selectQualifiedUsers(eventId: string, criteria: AlertCriteria): Audience {
  const audiences = [selectWatchers(criteria)];
  if (criteria.isRateBroadcast) audiences.push(sql`select id from users where rate_alerts`);
  if (criteria.isFollowUp)
    audiences.push(selectRemainingRecipients(selectEarlierAlertIds(eventId), criteria.companyIds));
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

/** Selects the alerts and reminders of the events that `eventId` follows up. */
function selectEarlierAlertIds(eventId: string): RawBuilder<number[]> {
  return sql`array(
    select id from alerts where told_facts is not null and event_id = any(array(
      select jsonb_array_elements_text(development -> 'followedEventIds')::uuid from events where id = ${eventId}
    ))
  )`;
}
