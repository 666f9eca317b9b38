import { accountScreens } from './accounts/screens';
import { auditLogScreens } from './audit-log/screens';
import { boardReportScreens } from './board-report/screens';
import { complaintScreens } from './complaints/screens';
import { conflictScreens } from './conflicts/screens';
import { dashboardScreens } from './dashboard/screens';
import { deadlineScreens } from './deadlines/screens';
import { deletionScreens } from './deletion-requests/screens';
import { exportScreens } from './exports/screens';
import { importScreens } from './imports/screens';
import { improvementScreens } from './improvements/screens';
import { incidentScreens } from './incidents/screens';
import { integrityScreens } from './integrity/screens';
import type { ScreenDeclaration } from './navigation';
import { obligationScreens } from './obligations/screens';
import { organisationScreens } from './organisation/screens';
import { policyScreens } from './policies/screens';
import { positionScreens } from './positions/screens';
import { readinessScreens } from './readiness/screens';
import { reportScreens } from './reports/screens';
import { riskScreens } from './risks/screens';
import { screeningScreens } from './screening/screens';
import { searchScreens } from './search/screens';
import { settingsScreens } from './settings/screens';
import { standardScreens } from './standards/screens';
import { taskScreens } from './tasks/screens';
import { trendScreens } from './trends/screens';
import { userScreens } from './users/screens';
import { workerScreens } from './workers/screens';

/** Every feature's screens. */
export const screens: readonly ScreenDeclaration[] = [
  // One line for each feature.
  ...accountScreens,
  ...trendScreens,
  ...userScreens,
  ...settingsScreens,
  ...organisationScreens,
  ...deletionScreens,
  ...reportScreens,
  ...incidentScreens,
  ...boardReportScreens,
  ...complaintScreens,
  ...deadlineScreens,
  ...dashboardScreens,
  ...taskScreens,
  ...obligationScreens,
  ...policyScreens,
  ...riskScreens,
  ...improvementScreens,
  ...conflictScreens,
  ...searchScreens,
  ...standardScreens,
  ...readinessScreens,
  ...workerScreens,
  ...positionScreens,
  ...screeningScreens,
  ...importScreens,
  ...exportScreens,
  ...integrityScreens,
  ...auditLogScreens,
];
