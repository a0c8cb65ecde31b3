import { errors as catalogue, type ErrorCode } from '@sro/domain/errors';

const refusals = Object.fromEntries(Object.entries(catalogue).map(([code, { text }]) => [code, text]));

export const errors = {
  ...(refusals as Record<ErrorCode, string>),
  network: 'The server cannot be reached. Check your connection.',
  storage: 'This device could not save your work. Free up some space.',
  unexpected: 'Something went wrong. Try again.',
};
