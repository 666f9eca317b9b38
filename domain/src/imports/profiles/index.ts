import type { Register } from '../../records/register';
import type { ImportProfile } from '../profile';
import { complaintProfile } from './complaints';
import { conflictProfile } from './conflicts';
import { improvementProfile } from './improvements';
import { incidentProfile } from './incidents';
import { obligationProfile } from './obligations';
import { riskProfile } from './risks';
import { taskProfile } from './tasks';
import { workerProfile } from './workers';

const profiles: Readonly<Record<string, ImportProfile>> = {
  complaints: complaintProfile,
  conflicts: conflictProfile,
  improvements: improvementProfile,
  incidents: incidentProfile,
  obligations: obligationProfile,
  risks: riskProfile,
  tasks: taskProfile,
  workers: workerProfile,
};

/** A register without a profile is matched by its field labels, and identified by its required fields. */
export function getProfile({ name, own }: Register): ImportProfile {
  const requiredFields = Object.entries(own).flatMap(([key, definition]) => ('blank' in definition ? [] : key));
  return profiles[name] ?? { identity: ['oldReference', ...requiredFields], hints: {} };
}
