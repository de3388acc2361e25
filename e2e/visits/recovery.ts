import { openApp } from '../support/openApp';
import type { ScreenVisitor } from './screenVisitor';

async function visitStorageFailures(visitor: ScreenVisitor) {
  for (const storage of ['corrupt', 'newer_format', 'unavailable'] as const) {
    await openApp(visitor.page, { storage });
    await visitor.inspectState(
      `recovery-${storage}`,
      `recovery.${storage}.title`,
    );
  }

  await openApp(visitor.page, { storage: 'locked' });
  await visitor.inspectAndPress('recovery-locked', 'common.retry');
  await visitor.inspectState(
    'recovery-still-locked',
    'recovery.still_locked.title',
  );

  await openApp(visitor.page, { storage: 'key_lost' });
  await visitor.inspectAndPress('recovery-key-lost', 'recovery.startAgain');
  await visitor.inspectState('recovery-erase', 'recovery.eraseTitle');

  await visitor.pressButton('common.cancel');
  await visitor.pressButton('common.retry');
  await visitor.inspectState('recovery-retry-failed', 'recovery.retryFailed');
}

async function visitRenderError(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'no-meter' });
  await visitor.waitForText('dashboard.power.producingNow');
  await visitor.page.evaluate(() => {
    // React logs every error that an error boundary catches.
    console.error = () => {};
    window.devControls.setSwitch('storage', 'corrupt');
  });

  await visitor.pressControl('tab', 'navigation.insights');
  await visitor.inspectState('recovery-crash', 'common.crash.title');
}

export const RECOVERY_VISITS = {
  'recovery: storage failures': visitStorageFailures,
  'recovery: render error': visitRenderError,
};
