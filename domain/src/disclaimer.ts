export const disclaimer =
  'This app is for record-keeping only. It gives no professional, clinical or regulatory advice, never decides that an ' +
  'incident is reportable or that a provider complies, and is not affiliated with the NDIA or the NDIS Commission.';
