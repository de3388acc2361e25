import type { PhoneSettings } from '../../dev/motion/phoneSettings';
import { openApp } from '../support/openApp';
import { advancePhone, startPhoneScript } from '../support/orientation';
import type { ScreenVisitor } from './screenVisitor';

/** Without noise, so that the rounded angles do not depend on timing. */
export async function openOrientation(
  visitor: ScreenVisitor,
  phoneSettings: Partial<PhoneSettings> = {},
) {
  await openApp(visitor.page, { fixture: 'unlinked' });
  await advancePhone(visitor.page, 0, { hasNoise: false, ...phoneSettings });
  await visitor.openMoreRow('more.orientation');
}

async function visitMeasurement(visitor: ScreenVisitor) {
  const { page, inspectState, inspectAndPress, pressButton } = visitor;
  await openOrientation(visitor);
  await inspectAndPress('orientation-help', 'orientation.help.dismiss');
  await inspectState(
    'orientation-find-north',
    'orientation.north.pendingTitle',
  );
  // The acquisition lasts two seconds. The next inspection resumes the samples.
  await page.evaluate(() => window.devControls.phone.setIsPaused(true));
  await pressButton('orientation.north.find');
  await advancePhone(page, 0.5);
  await inspectState(
    'orientation-finding-north',
    'orientation.north.acquiringTitle',
  );
  await inspectState('orientation-adjusting', 'orientation.dial.clockwise');

  await visitor.pressControl('button', 'orientation.target.best');
  await visitor.pressControl('radio', 'orientation.target.custom');
  await inspectAndPress('orientation-target', 'common.cancel');

  await pressButton('orientation.hold');
  await inspectState('orientation-held', 'orientation.hint.held');
  await pressButton('orientation.save.title');
  await inspectAndPress('orientation-save', 'common.cancel');
  await pressButton('orientation.measureAgain');

  await advancePhone(page, 4, { tiltDeg: 38, azimuthDeg: 181 });
  await inspectState('orientation-on-target', 'orientation.onTarget');
  await advancePhone(page, 6, { tiltDeg: 80, azimuthDeg: 288 });
  await inspectState('orientation-steep', 'orientation.dial.anticlockwise');
}

async function visitConditions(visitor: ScreenVisitor) {
  const { page, inspectState, inspectAndPress, pressButton } = visitor;
  await openOrientation(visitor, { isFieldDisturbed: true });
  await pressButton('orientation.help.dismiss');
  await pressButton('orientation.north.find');
  await inspectState(
    'orientation-disturbed',
    'orientation.north.disturbedBody',
  );
  await pressButton('orientation.north.skip');
  await inspectState('orientation-tilt-only', 'orientation.north.skippedBody');

  await advancePhone(page, 4, { isFieldDisturbed: false, tiltDeg: 2 });
  await pressButton('orientation.north.find');
  await inspectState('orientation-flat', 'orientation.dial.flat');
  await advancePhone(page, 4, { isFaceDown: true });
  await inspectState('orientation-face-down', 'orientation.faceDown.title');
  await advancePhone(page, 4, {
    isFaceDown: false,
    tiltDeg: 45,
    azimuthDeg: 215,
    isFieldDisturbed: true,
  });
  await inspectState('orientation-gyroscope', 'orientation.accuracy.gyroscope');
  await startPhoneScript(page, 'wobble');
  await inspectState('orientation-moving', 'orientation.hint.moving');
  await pressButton('orientation.hold');
  await inspectAndPress('orientation-waiting', 'common.cancel');
  await advancePhone(page, 62);
  await inspectState('orientation-expired', 'orientation.north.expiredTitle');

  await advancePhone(page, 2, { isFieldDisturbed: false, isIndoors: true });
  await pressButton('orientation.north.find');
  await inspectState('orientation-indoors', 'orientation.accuracy.lowTitle');
}

async function visitMissingSensors(visitor: ScreenVisitor) {
  const { inspectState, pressButton } = visitor;
  await openOrientation(visitor, { hasAccelerometer: false });
  await inspectState('orientation-no-sensor', 'orientation.noSensor.title');

  await openOrientation(visitor, { hasMagnetometer: false });
  await pressButton('orientation.help.dismiss');
  await inspectState(
    'orientation-no-compass',
    'orientation.north.unavailableBody',
  );
  await pressButton('orientation.hold');
  await pressButton('orientation.save.title');
  await inspectState('orientation-save-tilt', 'orientation.save.notMeasured');

  await openOrientation(visitor, { hasGyroscope: false });
  await pressButton('orientation.help.dismiss');
  await pressButton('calibration.title');
  await inspectState('calibration-no-gyroscope', 'calibration.sun.noGyroscope');
}

export const ORIENTATION_VISITS = {
  'orientation: measurement': visitMeasurement,
  'orientation: conditions': visitConditions,
  'orientation: missing sensors': visitMissingSensors,
};
