import { sum, sumBy } from 'es-toolkit';

export interface Example {
  features: number[];
  isPositive: boolean;
}

const ITERATION_COUNT = 1500;
const L2_PENALTY = 0.2;

/** Minimises the penalised log loss with full-batch AdaGrad, so the result does not depend on a seed. */
export function fitLogisticRegression(examples: Example[], featureCount: number): number[] {
  const parameters = Array.from({ length: featureCount }, () => ({ weight: 0, squaredGradientSum: 1e-9 }));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const residuals = examples.map(({ features, isPositive }) => {
      const logOdds = sum(parameters.map(({ weight }, index) => weight * (features[index] ?? 0)));
      return { features, error: 1 / (1 + Math.exp(-logOdds)) - Number(isPositive) };
    });
    for (const [index, parameter] of parameters.entries()) {
      const gradient =
        sumBy(residuals, ({ features, error }) => error * (features[index] ?? 0)) +
        L2_PENALTY * parameter.weight;
      parameter.squaredGradientSum += gradient ** 2;
      parameter.weight -= gradient / Math.sqrt(parameter.squaredGradientSum);
    }
  }
  return parameters.map(({ weight }) => weight);
}
