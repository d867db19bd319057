import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { openWebPage } from '../device/browser';
import { showToast } from './toast';

export async function openLink(url: string): Promise<void> {
  const isOpened = await openWebPage(url);
  if (!isOpened) showToast({ message: i18n.t(msg`The link could not be opened`) });
}
