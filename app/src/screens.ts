import { auditLogScreens } from './audit-log/screens';
import { complaintScreens } from './complaints/screens';
import { deadlineScreens } from './deadlines/screens';
import { incidentScreens } from './incidents/screens';
import type { ScreenDeclaration } from './navigation';
import { reportScreens } from './reports/screens';
import { taskScreens } from './tasks/screens';

/** Every feature's screens. */
export const screens: readonly ScreenDeclaration[] = [
  // One line for each feature.
  ...reportScreens,
  ...incidentScreens,
  ...complaintScreens,
  ...deadlineScreens,
  ...taskScreens,
  ...auditLogScreens,
];
