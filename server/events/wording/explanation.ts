import type { Explainer } from '../event';

export const composeExplanation: Explainer = () => ({ ar: null, en: null });
