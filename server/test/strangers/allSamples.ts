/**
 * For each route, the requests to try on it, gathered from the files in samples/.
 * - `id`, `query` and `body` make the request.
 * - `may` names the strangers who get an answer, and `sees` what it holds for those from outside.
 * - `refusals` are codes that the rest may meet, beside those for access.
 * - `by` (the supplier's owner if left out) then sends it with success, which proves it valid. Null where nobody can.
 * - `noKeys` says that an API key is refused where its supplier may, and `scope` names one that the handler asks for.
 * - `signsOut` has each caller sign in again afterwards.
 */
export const samples = Object.assign(
  {},
  ...Object.values(import.meta.glob('./samples/*.ts', { eager: true, import: 'samples' })),
);
