/** Returns the alternatives for the present tense of each stem: حقق gives تحقق, يحقق and نحقق. */
export function conjugateVerbs(stems: string, suffix = ''): string {
  const stemList = stems.trim().split(/\s+/);
  return stemList.flatMap((stem) => ['ت', 'ي', 'ن'].map((prefix) => `${prefix}${stem}${suffix}`)).join('|');
}
