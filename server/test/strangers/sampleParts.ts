import { randomUUID } from 'node:crypto';

export const staff = ['supplierStaff', 'outletStaff'];
export const otherOwners = ['unlinkedOutlet', 'otherOutlet', 'otherSupplier'];
export const members = [...otherOwners, ...staff];
export const people = ['newcomer', ...members];
export const everyone = ['signedOut', ...people];
export const browsers = ['otherOutlet', ...staff];

/** Repeats a victim's creation, id and all, which must not pass for a retry and give the record away. */
export async function repeated(by, path, fields, refusals = []) {
  const body = { id: randomUUID(), ...fields };
  await by.ok(`POST ${path}`, body);
  return { by, body, refusals: ['id-reused', ...refusals] };
}
