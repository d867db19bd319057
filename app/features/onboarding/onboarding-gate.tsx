import type { PropsWithChildren, ReactNode } from 'react';
import { setOnboardingStep, useOnboarding } from '../../stores/onboarding-store';
import { LanguageStep } from './language-step';
import { NoticeStep } from './notice-step';
import { StocksStep } from './stocks-step';

/**
 * Renders onboarding in place of the navigator. The steps are not routes, so no link can skip them,
 * and the router keeps a link's target until the navigator mounts.
 */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const { step } = useOnboarding();
  switch (step) {
    case 'language':
      return <LanguageStep onNext={() => setOnboardingStep('notice')} />;
    case 'notice':
      return (
        <NoticeStep onBack={() => setOnboardingStep('language')} onNext={() => setOnboardingStep('stocks')} />
      );
    case 'stocks':
      return (
        <StocksStep onBack={() => setOnboardingStep('notice')} onNext={() => setOnboardingStep('done')} />
      );
    case 'done':
      return children;
  }
}
