import { TextField } from '@egx/app/ui/text-field';
import { screen } from '@testing-library/react-native';
import { renderInApp } from '../support/render';

it('shows the error in place of the hint', () => {
  renderInApp(<TextField label="Note" hint="Optional" error="Too long" />);
  expect(screen.getByText('Too long')).toBeOnTheScreen();
  expect(screen.queryByText('Optional')).toBeNull();
});

it('keeps a left-to-right field left-to-right in Arabic', () => {
  renderInApp(<TextField label="E-mail" direction="ltr" />, { language: 'ar' });
  expect(screen.getByLabelText('E-mail')).toHaveStyle({ writingDirection: 'ltr' });
});
