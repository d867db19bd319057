export const MAX_MESSAGE_LENGTH = 1000;

export const VERDICTS = ['official', 'differs', 'reported', 'denied', 'nothing_found', 'unclear'] as const;
export type Verdict = (typeof VERDICTS)[number];
