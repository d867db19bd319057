import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { openSignIn } from '../../navigation/open-sign-in';
import { getSavedChallenge } from './saved-challenge';

/** Reopens the code step after a restart, unless a link started the app. It must mount with the root navigator. */
export function SignInRecovery(): null {
  const [initialPathname] = useState(usePathname());
  useEffect(() => {
    if (initialPathname === '/' && getSavedChallenge()) openSignIn();
  }, [initialPathname]);
  return null;
}
