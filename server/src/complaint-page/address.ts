import { randomInt } from 'node:crypto';
import type { Organisation } from '@compliance/domain/organisation/organisation';

export const complaintPagePath = '/complain/:code';

/** Has no vowels or look-alike characters, because people type the code from a poster. */
const codeAlphabet = 'bcdfghjkmnpqrstvwxz23456789';
const codeLength = 8;

const generatePageCode = () =>
  Array.from({ length: codeLength }, () => codeAlphabet[randomInt(codeAlphabet.length)]).join('');

export const isPageCode = (text: string) =>
  text.length === codeLength && [...text].every((character) => codeAlphabet.includes(character));

/** Generates `complaintPageCode` when the page is first enabled. */
export function assignPageCode(organisation: Organisation): Organisation {
  if (!organisation.complaintPageEnabled || organisation.complaintPageCode) return organisation;
  return { ...organisation, complaintPageCode: generatePageCode() };
}

export const getPageUrl = (publicUrl: string, { complaintPageCode }: Organisation) =>
  `${publicUrl}/complain/${complaintPageCode}`;
