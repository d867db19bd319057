import type { SourceItem } from './source-item';

/** WordPress ends each excerpt with a line that repeats the headline and names the site. */
const FEED_FOOTER = /(?:^|\n)(?:The post|المقال|ظهرت المقالة) [^\n]*$/;
/** A newsletter's greeting and its labels ("Plus:", "IN THIS ISSUE:") introduce the other stories of the issue. */
const NEWSLETTER_CONTENTS =
  /(?:^\P{L}*Good (?:morning|afternoon|evening)\b|\b(?:Plus|PLUS|ALSO):|^[A-Z’']+(?: [A-Z’']+){2,4}[:-])[\s\S]*/u;

/** Returns the part of a press item's body that tells the story of its headline. */
export function getLead({ body }: Pick<SourceItem, 'body'>): string {
  return body.replace(FEED_FOOTER, '').replace(NEWSLETTER_CONTENTS, '').trim();
}
