export interface FieldProblem {
  field: string;
  message: string;
}

/** The body of every error reply: RFC 9457 problem details. */
export interface ProblemDetails {
  type: string;
  title: string;
  status: number;
  /** The message for people. */
  detail: string;
  /** A word for programs, where the status alone does not say what to do next. */
  code?: string;
  errors?: FieldProblem[];
  /** With a version conflict: the record as it now stands, as the caller may see it. */
  current?: unknown;
  retryAfterSeconds?: number;
}

type Extras = Pick<ProblemDetails, 'code' | 'errors' | 'current' | 'retryAfterSeconds'> & Record<string, unknown>;

/** A refusal whose message is written for the person who caused it. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    detail: string,
    readonly extras: Extras = {},
  ) {
    super(detail);
    this.name = 'Problem';
  }
}

export const invalid = (field: string, message: string) => new Problem(400, message, { errors: [{ field, message }] });

export const forbidden = () => new Problem(403, 'Your role does not allow this.');

/** The one answer for a record that is missing, hidden or another organisation's. */
export const notFound = () => new Problem(404, 'This record does not exist, or you do not have access to it.');

/** `current` is the record as it now stands, as the caller may see it. */
export const createVersionConflict = (current?: unknown) =>
  new Problem(409, 'Someone else has changed this record. Reload it to see their changes.', {
    code: 'version_conflict',
    current,
  });

export const unavailable = (cause?: unknown) =>
  Object.assign(new Problem(503, 'The service is unavailable. Try again shortly.', { retryAfterSeconds: 5 }), {
    cause,
  });

/** A refusal is written for people. Any other error is not. */
export const messageOf = (error: unknown) =>
  error instanceof Problem ? error.message : 'Something went wrong. Try again.';
