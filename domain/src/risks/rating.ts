export const likelihoods = { 1: 'Rare', 2: 'Unlikely', 3: 'Possible', 4: 'Likely', 5: 'Almost certain' } as const;

export const consequences = { 1: 'Insignificant', 2: 'Minor', 3: 'Moderate', 4: 'Major', 5: 'Severe' } as const;

export const riskLevels = { low: 'Low', medium: 'Medium', high: 'High', extreme: 'Extreme' } as const;

export type RiskLevel = keyof typeof riskLevels;

export interface Assessment {
  likelihood: number;
  consequence: number;
}

export interface Rating {
  score: number;
  level: RiskLevel;
}

/** One square of the heat map, with the number of open risks in it. */
export type HeatMapCell = Assessment & { count: number };

function levelOf(score: number): RiskLevel {
  if (score <= 4) return 'low';
  if (score <= 9) return 'medium';
  return score <= 16 ? 'high' : 'extreme';
}

export function ratingOf({ likelihood, consequence }: Assessment): Rating {
  const score = likelihood * consequence;
  return { score, level: levelOf(score) };
}
