import about from './en/about.json';
import alerts from './en/alerts.json';
import backup from './en/backup.json';
import calendar from './en/calendar.json';
import calibration from './en/calibration.json';
import charts from './en/charts.json';
import common from './en/common.json';
import dashboard from './en/dashboard.json';
import history from './en/history.json';
import insights from './en/insights.json';
import inverterLink from './en/inverterLink.json';
import more from './en/more.json';
import navigation from './en/navigation.json';
import orientation from './en/orientation.json';
import providerError from './en/providerError.json';
import recovery from './en/recovery.json';
import reports from './en/reports.json';
import settings from './en/settings.json';
import simulator from './en/simulator.json';
import siteForm from './en/siteForm.json';
import tariff from './en/tariff.json';
import welcome from './en/welcome.json';

export const english = {
  about,
  alerts,
  backup,
  calendar,
  calibration,
  charts,
  common,
  dashboard,
  history,
  insights,
  inverterLink,
  more,
  navigation,
  orientation,
  providerError,
  recovery,
  reports,
  settings,
  simulator,
  siteForm,
  tariff,
  welcome,
};
