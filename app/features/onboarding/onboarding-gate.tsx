import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setOnboardingStep, useOnboarding, type OnboardingStep } from '../../stores/onboarding-store';
import { LanguageStep } from './language-step';
import { NoticeStep } from './notice-step';
import { StocksStep } from './stocks-step';

/** Longer than a slow double tap, and shorter than reading a step's heading. */
const TOUCH_DELAY_MS = 600;

/**
 * Renders onboarding in place of the navigator. The steps are not routes, so no link can skip them,
 * and the router keeps a link's target until the navigator mounts.
 */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const { step } = useOnboarding();
  if (step === 'done') return children;
  return <DoubleTapGuard key={step}>{renderStep(step)}</DoubleTapGuard>;
}

function renderStep(step: Exclude<OnboardingStep, 'done'>): ReactNode {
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
  }
}

/** Ignores touches just after it mounts. Each step's button is where the previous step's button was. */
function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), TOUCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View collapsable={false} style={[styles.step, !acceptsTouches && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
