/** `npm run test:faults:full` runs the long form of these tests. */
export const isLong = import.meta.env.MODE === 'long';
