import { OnboardingGate } from '@egx/app/features/onboarding/onboarding-gate';
import { setOnboardingStep, useOnboarding } from '@egx/app/stores/onboarding-store';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderInApp } from '../../support/render';

it.each([
  ['notice', 'language'],
  ['stocks', 'notice'],
])("Android's Back goes from the %s step to the %s step", async (step, expectedStep) => {
  setOnboardingStep(step);
  renderInApp(<OnboardingGate />, { handleRequest: () => ({ companies: [] }) });
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(useOnboarding.getState().step).toBe(expectedStep);
});
