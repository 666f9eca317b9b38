import data from './data/registration-groups.json' with { type: 'json' };
import type { Answers } from './registration';

export interface RegistrationGroup {
  code: string;
  name: string;
  auditType: string;
  modules: string[];
  /** Takes the place of `modules` for a provider that holds any other group. */
  modulesWithOtherGroups?: string[];
  note?: string;
}

export const registrationGroups: readonly RegistrationGroup[] = data.groups;

/** The groups that the Rules single out. */
export const namedGroups = {
  sharedLiving: '0115',
  earlyChildhood: '0118',
  accommodation: '0131',
  sil: '0138',
} as const;

export const groupsOf = (answers: Pick<Answers, 'registrationGroups'>) =>
  registrationGroups.filter(({ code }) => answers.registrationGroups.includes(code));

export const wordGroup = ({ code, name }: RegistrationGroup) => `${code} ${name}`;

export const needsCertification = ({ auditType }: RegistrationGroup) => auditType === 'certification';
