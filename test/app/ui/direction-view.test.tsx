import { updatePreferences } from '@egx/app/stores/preferences';
import { DirectionView } from '@egx/app/ui/direction-view';
import { act, screen } from '@testing-library/react-native';
import { renderInApp } from '../support/render';

it('follows a change of language while mounted', () => {
  renderInApp(<DirectionView testID="view" />, { language: 'en' });
  expect(screen.getByTestId('view')).toHaveStyle({ direction: 'ltr' });

  act(() => updatePreferences({ language: 'ar' }));
  expect(screen.getByTestId('view')).toHaveStyle({ direction: 'rtl' });
});
