import type { Page } from '@playwright/test';

/** Runs in the browser, so it cannot use anything else in this module. */
function interceptZeroTimeouts() {
  const startTimer = window.setTimeout.bind(window);
  const pendingHandlers: TimerHandler[] = [];
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs?: number) =>
      delayMs === 0
        ? startTimer(() => pendingHandlers.push(handler))
        : startTimer(handler, delayMs),
  });

  return {
    stopIntercepting() {
      Object.assign(window, { setTimeout: startTimer });
    },
    runPendingHandlers() {
      for (const handler of pendingHandlers) startTimer(handler);
    },
  };
}

/**
 * A task waits for a zero timeout between two batches. This defers those that
 * start during `startTask`, and returns the function that resumes the task.
 */
export async function pauseBatches(page: Page, startTask: () => Promise<void>) {
  const interceptor = await page.evaluateHandle(interceptZeroTimeouts);
  await startTask();
  await interceptor.evaluate(handle => handle.stopIntercepting());
  return () => interceptor.evaluate(handle => handle.runPendingHandlers());
}
