import { Text } from '@egx/app/ui/text';
import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { renderInApp } from '../support/render';

it('prefixes a right-to-left mark to Arabic text that starts with a ticker', () => {
  renderInApp(<Text>ABCD تعلن نتائجها</Text>, { language: 'ar' });
  expect(screen.getByText('\u200fABCD تعلن نتائجها')).toBeOnTheScreen();
});

it.each(['نتائج ABCD', 'ABCD'])('adds no mark to %s', (text) => {
  renderInApp(<Text>{text}</Text>, { language: 'ar' });
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('doubles the line limit at 200% text', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
  renderInApp(<Text numberOfLines={3}>Title</Text>);
  expect(screen.getByText('Title')).toHaveProp('numberOfLines', 6);
});
