import type { UserSettings } from '@egx/rules/accounts';
import type { Client } from 'urql';
import { graphql } from '../api/graphql';
import { fetchQuery, runMutation } from '../api/requests';
import { saveViewer } from './session-store';

const ViewerFragment = graphql(`
  fragment Viewer on User {
    id
    email
    role
    lang
    timeZone
    alertThreshold
    quietStart
    quietEnd
    rateAlerts
    cutOffReminders
    briefingAlerts
    largeMoveAlerts
  }
`);

export const SessionFragment = graphql(
  `
    fragment Session on SessionTokens {
      accessToken
      refreshToken
      viewer: user {
        ...Viewer
      }
    }
  `,
  [ViewerFragment],
);

const ViewerQuery = graphql(
  `
    query Viewer {
      viewer {
        ...Viewer
      }
    }
  `,
  [ViewerFragment],
);

const UpdateSettingsMutation = graphql(
  `
    mutation UpdateSettings($settings: SettingsInput!) {
      viewer: updateSettings(settings: $settings) {
        ...Viewer
      }
    }
  `,
  [ViewerFragment],
);

/** Updates `useViewer` from the server. Rejects if the request fails. */
export async function reloadViewer(client: Client): Promise<void> {
  const { viewer } = await fetchQuery(client, ViewerQuery, {});
  if (viewer) saveViewer(viewer);
}

/** Saves `settings` to the account, then updates `useViewer`. Rejects if the request fails. */
export async function updateSettings(client: Client, settings: Partial<UserSettings>): Promise<void> {
  const { viewer } = await runMutation(client, UpdateSettingsMutation, { settings });
  saveViewer(viewer);
}
