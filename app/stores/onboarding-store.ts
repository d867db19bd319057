import { createPersistedStore } from '../device/persisted-store';

export type OnboardingStep = 'language' | 'notice' | 'stocks' | 'done';

export const useOnboarding = createPersistedStore<{ step: OnboardingStep }>({
  name: 'onboarding',
  version: 1,
  initialState: { step: 'language' },
});

export function setOnboardingStep(step: OnboardingStep): void {
  useOnboarding.setState({ step });
}
