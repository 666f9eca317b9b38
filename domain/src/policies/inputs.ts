import * as field from '../records/fields';
import { changesInput, type InputOf, input, pick } from '../records/input';
import { policies } from './policy';

const { own } = policies;

const content = pick(own, ['title', 'documentId', 'nextReviewDate', 'audience', 'positions', 'whatChanged']);

export const policyInput = input(content);
export type PolicyInput = InputOf<typeof policyInput>;

/** The body of `POST /policies`. `nextReviewDate` defaults to a year from today. */
export const newPolicyBody = input({ ...content, nextReviewDate: field.optional(own.nextReviewDate) });
export type NewPolicyBody = InputOf<typeof newPolicyBody>;

/** Whatever is left out is carried over from the latest version, and the review falls a year from today. */
export const versionInput = input({
  ...content,
  title: field.optional(own.title),
  documentId: field.optional(own.documentId),
  nextReviewDate: field.optional(own.nextReviewDate),
});
export type VersionInput = InputOf<typeof versionInput>;

export const policyChanges = changesInput({ ...content, ...pick(own, ['status', 'comment']) });
export type PolicyChanges = InputOf<typeof policyChanges>;

export const sendBackInput = input(pick(own, ['comment']));

export const policyFilesInput = input({
  documentIds: field.list('Policy files', own.documentId),
  ...pick(own, ['audience', 'positions']),
});
export type PolicyFilesInput = InputOf<typeof policyFilesInput>;

export const confirmationInput = input({
  policies: field.rows('Policies', {
    updatedAt: field.instant('updatedAt'),
    ...pick(own, ['title', 'version', 'nextReviewDate']),
    inForceFrom: field.date('In force from'),
  }),
});
export type ConfirmationInput = InputOf<typeof confirmationInput>;
export type Confirmation = NonNullable<ConfirmationInput['policies']>[number];
