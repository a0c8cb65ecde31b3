import { send } from './send';

const TIMEOUT_MS = 5000;

export function serverAnswers(): Promise<boolean> {
  return send({ url: '/health', timeout: TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}
