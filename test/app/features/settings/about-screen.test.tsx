import { AboutScreen } from '@egx/app/features/settings/about-screen';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderInApp } from '../../support/render';

const ABOUT = {
  __typename: 'About',
  publisher: { __typename: 'Publisher', ar: 'النيل للإعلام', en: 'Nile Media' },
  address: null,
  email: 'desk@nile.example',
  phone: null,
  officialSources: [{ __typename: 'Publisher', ar: 'الهيئة', en: 'The Regulator' }],
  pressSources: [],
};

it("names the publisher and the sources in the app's language", async () => {
  renderInApp(<AboutScreen />, { language: 'ar', handleRequest: () => ({ about: ABOUT }) });
  expect(await screen.findByText('النيل للإعلام')).toBeOnTheScreen();
  expect(screen.getByText('الهيئة')).toBeOnTheScreen();
});

it('opens the mail app with the contact address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderInApp(<AboutScreen />, { handleRequest: () => ({ about: ABOUT }) });
  fireEvent.press(await screen.findByText(/desk@nile\.example/));
  expect(openUrl).toHaveBeenCalledWith('mailto:desk@nile.example');
});
