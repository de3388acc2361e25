import { advancePhone, startPhoneScript } from '../support/orientation';
import { openOrientation } from './orientation';
import type { ScreenVisitor } from './screenVisitor';

async function openCalibration(visitor: ScreenVisitor) {
  await openOrientation(visitor, { tiltDeg: 1, hasCameraBump: true });
  await visitor.pressButton('orientation.help.dismiss');
  await visitor.pressButton('calibration.title');
}

async function visitCompassCalibration(visitor: ScreenVisitor) {
  const { page, inspectState, inspectAndPress, pressButton } = visitor;
  await openCalibration(visitor);
  await inspectAndPress('calibration', 'calibration.compass.title');

  await startPhoneScript(page, 'planarSweep');
  await advancePhone(page, 3);
  await inspectState('calibration-sweep', 'calibration.compass.sweepTitle');
  await advancePhone(page, 20);
  await inspectState('calibration-rejected', 'calibration.compass.planar');

  await pressButton('common.retry');
  await startPhoneScript(page, 'figureEight');
  await advancePhone(page, 12);
  await inspectState('calibration-accepted', 'calibration.compass.good');
}

async function visitLevelCalibration(visitor: ScreenVisitor) {
  const { page, inspectState, inspectAndPress, pressButton } = visitor;
  await openCalibration(visitor);
  await pressButton('calibration.level.title');
  await inspectAndPress('calibration-level', 'calibration.level.read');
  await inspectState('calibration-level-turn', 'calibration.level.secondTitle');

  await advancePhone(page, 5, { spinDeg: 180 });
  await pressButton('calibration.level.read');
  await inspectState('calibration-level-done', 'calibration.level.doneTitle');
}

async function visitSunCalibration(visitor: ScreenVisitor) {
  const { page, inspectState, pressButton } = visitor;
  await openCalibration(visitor);
  await pressButton('calibration.sun.title');
  await advancePhone(page, 4, { tiltDeg: 20 });
  await inspectState('calibration-sun-tilted', 'calibration.sun.notFlat');
  await advancePhone(page, 4, { tiltDeg: 1 });
  await inspectState('calibration-sun', 'calibration.sun.flat');

  await pressButton('calibration.sun.set');
  await advancePhone(page, 4, { tiltDeg: 30 });
  await inspectState('orientation-sun-north', 'orientation.accuracy.sun');
}

export const CALIBRATION_VISITS = {
  'calibration: compass': visitCompassCalibration,
  'calibration: level': visitLevelCalibration,
  'calibration: sun': visitSunCalibration,
};
