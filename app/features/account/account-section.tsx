import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useClient } from 'urql';
import { graphql } from '../../api/graphql';
import { fetchQuery, runMutation } from '../../api/requests';
import { useServices } from '../../services';
import { signOut, useSession } from '../../stores/session-store';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/screen';
import { useColors } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { PasswordSheet } from './password-sheet';
import { SignOutRow } from './sign-out-row';
import { useAccountAction } from './use-account-action';

const EXPORT_FILE_NAME = 'egx-news-data.json';

const DataExportQuery = graphql(`
  query DataExport {
    dataExport
  }
`);

const SignOutOtherSessionsMutation = graphql(`
  mutation SignOutOtherSessions($password: String!) {
    signOutOtherSessions(password: $password)
  }
`);

const DeleteAccountMutation = graphql(`
  mutation DeleteAccount($password: String!) {
    deleteAccount(password: $password)
  }
`);

/** The account's actions in Settings. Renders nothing for a guest. */
export function AccountSection(): ReactNode {
  const { t } = useLingui();
  const { session, expiredUser } = useSession();
  if (!session && !expiredUser) return null;
  return (
    <>
      <SectionHeading>{t`Account`}</SectionHeading>
      <ListCard>
        {session && (
          <ListRow
            icon={KeyRound}
            title={t`Change password`}
            onPress={() => router.navigate('/change-password')}
          />
        )}
        {session && <DataExportRow />}
        {session && <OtherSessionsRow />}
        <SignOutRow />
        {session && <DeleteAccountRow />}
      </ListCard>
    </>
  );
}

function DataExportRow(): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const colors = useColors();
  const { sharing } = useServices();
  const [isExporting, exportData] = useAccountAction(async () => {
    const { dataExport } = await fetchQuery(client, DataExportQuery, {});
    await sharing.shareJsonFile(EXPORT_FILE_NAME, dataExport);
  });
  return (
    <ListRow
      icon={Download}
      title={t`Export your data`}
      subtitle={t`A file with all that we store about you`}
      trailing={isExporting ? <ActivityIndicator aria-label={t`Loading`} color={colors.brand} /> : undefined}
      onPress={exportData}
    />
  );
}

function OtherSessionsRow(): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const [isOpen, setIsOpen] = useState(false);

  async function signOutOtherSessions(password: string): Promise<void> {
    await runMutation(client, SignOutOtherSessionsMutation, { password });
    showToast({ message: t`Your other phones are signed out` });
  }

  return (
    <>
      <ListRow icon={Smartphone} title={t`Sign out other phones`} onPress={() => setIsOpen(true)} />
      <PasswordSheet
        title={t`Sign out other phones`}
        message={t`Lost or sold a phone? Every phone but this one is signed out and stops getting your alerts.`}
        confirmLabel={t`Sign them out`}
        isOpen={isOpen}
        sendRequest={signOutOtherSessions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function DeleteAccountRow(): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const [isOpen, setIsOpen] = useState(false);

  async function deleteAccount(password: string): Promise<void> {
    await runMutation(client, DeleteAccountMutation, { password });
    signOut();
    showToast({ message: t`Your account is deleted` });
  }

  return (
    <>
      <ListRow icon={Trash} color="critical" title={t`Delete account`} onPress={() => setIsOpen(true)} />
      <PasswordSheet
        title={t`Delete your account?`}
        message={t`Your e-mail address, stocks, alerts and reports are deleted at once. This cannot be undone.`}
        confirmLabel={t`Delete for good`}
        isDestructive
        isOpen={isOpen}
        sendRequest={deleteAccount}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
