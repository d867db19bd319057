import type { AlertKind, PushNotification } from '@egx/rules/alerts';
import type { Localized } from '@egx/rules/language';
import { compact, groupBy, partition } from 'es-toolkit';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { bindIntegerArray } from '../platform/db/arrays';
import type { Database } from '../platform/db/database';
import type { Tables } from '../platform/db/tables';
import type { Audience } from './audience';
import { formatPushText } from './push-text';
import type { Push } from './pushes';
import type { AlertLine, AlertRow } from './tables';

const KINDS_WITH_LINES: AlertKind[] = ['briefing', 'large_move'];
const MAX_PUSHED_LINES = 5;
const OTHER_LINES_LABEL: Localized = { ar: 'أخبار أخرى في التطبيق', en: 'More in the app' };

/** Inserts `alert` with its lines, unless one with its kind and notification id exists. Returns the stored one. */
export function saveAlertWithLines(
  db: Database,
  alert: Insertable<Tables['alerts']>,
  lines: AlertLine[],
): Promise<AlertRow> {
  return db.transaction().execute(async (transaction) => {
    const newAlert = await transaction
      .insertInto('alerts')
      .values(alert)
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!newAlert) {
      const query = transaction.selectFrom('alerts').selectAll().where('kind', '=', alert.kind);
      return query.where('notificationId', '=', alert.notificationId).executeTakeFirstOrThrow();
    }
    const rows = lines.map((line, position) => ({ ...line, position, alertId: newAlert.id }));
    await transaction.insertInto('alertLines').values(rows).execute();
    return newAlert;
  });
}

/** Selects the users with `setting` for whom the alert has a line, and who do not have it yet. */
export function selectLineRecipients(
  alertId: number,
  setting: 'briefingAlerts' | 'largeMoveAlerts',
): Audience {
  return sql`
    select id from users
    where ${sql.ref(setting)} and id in (select user_id from ${selectWatchedLines(alertId)})
      and not exists (select from alert_log where user_id = users.id and alert_id = ${alertId})
  `;
}

/** Gives each push of an alert with lines its recipient's body. A push that has no line left is dropped. */
export async function addWatchedLines(db: Database, pushes: Push[]): Promise<Push[]> {
  const [personalPushes, sharedPushes] = partition(pushes, ({ alert }) =>
    KINDS_WITH_LINES.includes(alert.kind),
  );
  const groups = Object.entries(groupBy(personalPushes, ({ alert }) => alert.id));
  const completedGroups = await Promise.all(
    groups.map(([alertId, group]) => completePushes(db, Number(alertId), group)),
  );
  return sharedPushes.concat(...completedGroups);
}

async function completePushes(db: Database, alertId: number, pushes: Push[]): Promise<Push[]> {
  const lines = await db
    .selectFrom('alertLines')
    .selectAll()
    .where('alertId', '=', alertId)
    .orderBy('position')
    .execute();
  const { rows } = await sql<{ userId: number; positions: number[] }>`
    select user_id, array_agg(distinct position order by position) as positions from ${selectWatchedLines(alertId)}
    where user_id = any(${bindIntegerArray(pushes.map(({ recipient }) => recipient.userId))})
    group by user_id
  `.execute(db);
  const positionsByUser = new Map(rows.map(({ userId, positions }) => [userId, positions]));
  return pushes.flatMap((push) => {
    const userLines = positionsByUser
      .get(push.recipient.userId)
      ?.flatMap((position) => lines[position] ?? []);
    return userLines ? { ...push, notification: composeNotification(push, userLines) } : [];
  });
}

function composeNotification(
  { alert, notification, recipient: { lang } }: Push,
  lines: AlertLine[],
): PushNotification {
  const texts = lines.slice(0, MAX_PUSHED_LINES).map((line) => (lang === 'ar' ? line.textAr : line.textEn));
  if (lines.length > texts.length) texts.push(`${OTHER_LINES_LABEL[lang]}: ${lines.length - texts.length}`);
  const { body } = formatPushText({ title: '', body: texts.join('\n') });
  return {
    ...notification,
    // A resent push already has the count of the other missed alerts.
    body: compact([body, notification.body.trim()]).join('\n'),
    data: {
      ...notification.data,
      companyId: alert.kind === 'large_move' ? lines[0]?.companyIds[0] : undefined,
    },
  };
}

function selectWatchedLines(alertId: number): RawBuilder<unknown> {
  return sql`(
    select user_id, line.position from alert_lines as line join watch_items on company_id = any(line.company_ids)
    where alert_id = ${alertId} and alert_level <> 'none' and coalesce(news_at > last_read_at, true)
      and coalesce((select status = 'published' from events where id = line.event_id), true)
  ) as watched_lines`;
}
