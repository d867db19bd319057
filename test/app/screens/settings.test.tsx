import { PALETTES } from '@egx/app/ui/theme';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/actions';
import { renderRoute, restartApp } from '../support/app';

it('the language changes without a restart', async () => {
  await renderRoute('/settings');
  await pressControl('radio', 'العربية');
  expect(screen.getByRole('heading', { name: 'الإعدادات' })).toHaveStyle({ writingDirection: 'rtl' });
});

it('the dark appearance survives a restart', async () => {
  await renderRoute('/settings');
  await pressControl('radio', 'Dark');
  await restartApp('/settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: PALETTES.dark.text });
});
