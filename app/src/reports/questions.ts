import { complaintInput } from '@compliance/domain/complaints/inputs';
import { incidentInput } from '@compliance/domain/incidents/inputs';
import type { Instant } from '@compliance/domain/time/dates';
import type { ComponentType } from 'react';
import type { Schema } from 'yup';
import type { ReportRegister } from '../sync';
import { ComplaintQuestions } from './ComplaintQuestions';
import { IncidentQuestions, type QuestionsProps } from './IncidentQuestions';

type Values = Record<string, unknown>;

interface Questions {
  input: Schema<Values>;
  /** The answers that a new form starts with. */
  blank(now: Instant): Values;
  /** The message for each required field that is left blank. */
  blankMessages: Record<string, string>;
  Fields: ComponentType<QuestionsProps>;
}

export const questionsFor: Readonly<Record<ReportRegister, Questions>> = {
  incidents: {
    input: incidentInput,
    blank: (occurredAt) => ({ occurredAt }),
    blankMessages: {
      description: 'Say what happened.',
      location: 'Choose or type the location.',
      type: 'Choose the type of incident.',
      reportable: 'Say whether it is reportable.',
    },
    Fields: IncidentQuestions,
  },
  complaints: {
    input: complaintInput,
    blank: (receivedAt) => ({ receivedAt }),
    blankMessages: {
      summary: 'Say what the complaint is about.',
      channel: 'Choose how it reached you.',
      complainantKind: 'Choose who made it.',
    },
    Fields: ComplaintQuestions,
  },
};
