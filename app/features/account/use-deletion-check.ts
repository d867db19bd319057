import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { useQuery } from 'urql';
import { graphql } from '../../api/graphql';
import { eraseExpiredUser } from '../../stores/session-store';
import { showToast } from '../../ui/toast';

const AccountDeletionQuery = graphql(`
  query AccountDeletion($accessToken: String!) {
    isAccountDeleted(accessToken: $accessToken)
  }
`);

/**
 * Asks, now and on each resume, whether the expired user's account is deleted, and if so erases the user.
 * Returns true once the first request has ended without reporting a deletion.
 */
export function useDeletionCheck(accessToken = ''): boolean {
  const [{ data, error }] = useQuery({
    query: AccountDeletionQuery,
    variables: { accessToken },
    pause: !accessToken,
  });
  const isDeleted = data?.isAccountDeleted;
  useEffect(() => {
    if (!isDeleted) return;
    eraseExpiredUser();
    showToast({ message: t`Your account was deleted, so its data is erased from this phone` });
  }, [isDeleted]);
  return !accessToken || isDeleted === false || error !== undefined;
}
