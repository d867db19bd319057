import { useState } from 'react';

interface EditBase<Subject> {
  /** What the form started from, and whose version it submits. */
  base: Subject;
  /** The base before the last conflict. */
  previousBase: Subject | null;
  /** Call it on a conflict. `base` then follows the next newer version. */
  acceptNextVersion: () => void;
}

/**
 * Keeps a form on the version that its editor started from. Otherwise a background reload would let the form
 * overwrite a change that its editor never saw.
 */
export function useEditBase<Subject>(
  latestSubject: Subject,
  getVersion: (subject: Subject) => string | number,
): EditBase<Subject> {
  const [base, setBase] = useState(latestSubject);
  const [previousBase, setPreviousBase] = useState<Subject | null>(null);
  if (previousBase === base && getVersion(latestSubject) !== getVersion(base)) setBase(latestSubject);
  return { base, previousBase, acceptNextVersion: () => setPreviousBase(base) };
}
