import type { Clock } from '@/services';

export const clock: Clock = { getNowMs: () => Date.now() };
