export function wordRole(riskAssessed: boolean | null): string {
  if (riskAssessed === null) return 'Not yet assessed';
  return riskAssessed ? 'Risk-assessed' : 'Not risk-assessed';
}
