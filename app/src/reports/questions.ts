import { complaintInput } from '@compliance/domain/complaints/inputs';
import { incidentInput } from '@compliance/domain/incidents/inputs';
import type { Instant } from '@compliance/domain/time/dates';
import type { ComponentType } from 'react';
import type { Schema } from 'yup';
import type { ReportRegister } from '../sync';
import { ComplaintQuestions } from './ComplaintQuestions';
import { IncidentQuestions, type OwnLists } from './IncidentQuestions';

type Values = Record<string, unknown>;

interface Questions {
  input: Schema<Values>;
  /** The answers that a new form starts with. */
  blank(now: Instant): Values;
  Fields: ComponentType<{ lists: OwnLists }>;
}

export const questionsFor: Readonly<Record<ReportRegister, Questions>> = {
  incidents: { input: incidentInput, blank: (occurredAt) => ({ occurredAt }), Fields: IncidentQuestions },
  complaints: { input: complaintInput, blank: (receivedAt) => ({ receivedAt }), Fields: ComplaintQuestions },
};
