import { parse, v5 as namedId } from 'uuid';
import type { LoggedChange } from '../changes/followChanges';

const NAMESPACE = parse('b5d0c6a2-7f0e-4b53-9d1c-3c8e6a41f2d7');

/** A restored database hands out positions a second time, so the position alone would give two changes one id. */
export const changeId = ({ position, recordId, at }: Pick<LoggedChange, 'position' | 'recordId' | 'at'>): string =>
  namedId(Buffer.from(`${position} ${recordId} ${at}`), NAMESPACE);
