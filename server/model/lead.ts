import type { SourceItem } from './source-item';

/** WordPress ends each excerpt with one of these, around the headline. */
const FEED_FOOTER = /(?:The post\s+appeared first on|المقال\s+تم كتابته في|ظهرت المقالة\s+أولا)[\s\S]*/;
/** A newsletter's greeting and its "Plus:" introduce the other stories of the issue. */
const NEWSLETTER_CONTENTS = /(?:^\P{L}*Good (?:morning|afternoon|evening)\b|\b(?:Plus|PLUS|ALSO):)[\s\S]*/u;

/** Returns the part of a press item's body that tells the story of its headline. */
export function getLead({ title, body }: Pick<SourceItem, 'title' | 'body'>): string {
  return body.replaceAll(title, '').replace(FEED_FOOTER, '').replace(NEWSLETTER_CONTENTS, '').trim();
}
