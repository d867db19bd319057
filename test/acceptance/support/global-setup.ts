import { exportWebApp } from '../../../dev/browser/web-app';

export default async function setUpBrowserTests() {
  await exportWebApp();
}
