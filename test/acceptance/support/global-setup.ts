import { exportWebApp } from '../../../dev/tooling/browser/web-app';
import { setUpTestDatabases } from '../../support/test-databases';

/** Playwright's global setup. Returns the teardown. */
export default async function setUpBrowserTests() {
  await exportWebApp();
  return setUpTestDatabases();
}
