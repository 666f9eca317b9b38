import * as field from '@compliance/domain/records/fields';
import { is } from '@compliance/domain/records/filter';
import { defineTable } from '@compliance/domain/records/register';
import { hash, verify } from '@node-rs/argon2';
import type { Work } from '../context';

/** A row's id is its user's. */
export const passwords = defineTable('passwords', { hash: field.text('Hash') });

/** OWASP's advice for Argon2id, which is the library's default variant. A hash names its own cost. */
const cost = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they spell the same accented letter. */
const asTyped = (password: string) => password.normalize('NFC');

export const hashPassword = (password: string) => hash(asTyped(password), cost);

/** With no hash to compare, it does the same work and answers false. */
export const passwordFits = (stored: string | undefined, password: string) =>
  stored ? verify(stored, asTyped(password)) : hashPassword(password).then(() => false);

export const keepPassword = ({ tx }: Work, userId: string, hashed: string) =>
  tx.put(passwords, [{ id: userId, orgId: tx.orgId, hash: hashed }]);

export const storedPassword = async ({ tx }: Work, userId: string) =>
  (await tx.find(passwords, { where: is('id', userId) }))[0]?.hash;
