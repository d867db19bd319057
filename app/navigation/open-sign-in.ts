import { router } from 'expo-router';
import { setOnboardingStep } from '../stores/onboarding-store';

/** Also ends onboarding, whose last step offers sign-in before the navigator is mounted. */
export function openSignIn(): void {
  setOnboardingStep('done');
  router.navigate('/sign-in');
}
