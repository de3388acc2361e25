import { ALERT_VISITS } from './alerts';
import { BACKUP_VISITS } from './backup';
import { CALIBRATION_VISITS } from './calibration';
import { DASHBOARD_VISITS } from './dashboard';
import { HISTORY_VISITS } from './history';
import { INVERTER_VISITS } from './inverter';
import { ORIENTATION_VISITS } from './orientation';
import { RECOVERY_VISITS } from './recovery';
import { REPORT_VISITS } from './reports';
import type { Visit } from './screenVisitor';
import { SETTINGS_VISITS } from './settings';
import { SIMULATOR_VISITS } from './simulator';
import { SITE_VISITS } from './site';
import { TAB_VISITS } from './tabs';
import { TARIFF_VISITS } from './tariff';

/**
 * Together they show every screen, dialog and state. The screenshots and the
 * accessibility and overflow checks all run on them.
 */
export const ALL_VISITS: Record<string, Visit> = {
  ...SITE_VISITS,
  ...INVERTER_VISITS,
  ...TARIFF_VISITS,
  ...DASHBOARD_VISITS,
  ...HISTORY_VISITS,
  ...TAB_VISITS,
  ...SIMULATOR_VISITS,
  ...ORIENTATION_VISITS,
  ...CALIBRATION_VISITS,
  ...REPORT_VISITS,
  ...ALERT_VISITS,
  ...SETTINGS_VISITS,
  ...BACKUP_VISITS,
  ...RECOVERY_VISITS,
};
