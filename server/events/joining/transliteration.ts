import { tokenizeText } from '@egx/rules/folding';
import { removePrefixes } from '@egx/rules/phrases';
import { uniq } from 'es-toolkit';

/** Applied in order. Each sound gets one upper-case letter in both scripts, and the other letters are dropped. */
const SOUNDS: [RegExp, string][] = [
  [/sh|ch|ش/g, 'C'],
  [/kh|خ/g, 'X'],
  [/ph|[fvف]/g, 'F'],
  [/gh|[gjجغ]/g, 'G'],
  [/th|[tتطث]/g, 'T'],
  [/c(?=[eiy])|[szسصزذظ]/g, 'S'],
  [/x/g, 'KS'],
  [/[ckqكق]/g, 'K'],
  [/[bpب]/g, 'B'],
  [/[dدض]/g, 'D'],
  [/[hحه](?!$)/g, 'H'],
  [/[lل]/g, 'L'],
  [/[mم]/g, 'M'],
  [/[nن]/g, 'N'],
  [/[rر]/g, 'R'],
];
/** Shorter keys are equal by chance too often. */
const MIN_KEY_LENGTH = 3;
const NAME_CANDIDATE = /\p{Lu}\p{Script=Latin}+|[\p{Script=Arabic}\p{M}]+/gu;

export function createPhoneticKey(word: string): string {
  return SOUNDS.reduce((key, [spelling, sound]) => key.replace(spelling, sound), word)
    .replace(/[^A-Z]/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** Returns the consonants of each word of `title` that may be a name, so that Novera and نوفيرا are equal. */
export function listPhoneticKeys(title: string, isIncluded: (token: string) => boolean): string[] {
  const words = tokenizeText(title.match(NAME_CANDIDATE)?.join(' ') ?? '').filter(isIncluded);
  const keys = words.flatMap(removePrefixes).map(({ word }) => createPhoneticKey(word));
  return uniq(keys.filter((key) => key.length >= MIN_KEY_LENGTH));
}
