import { waitFor } from '@testing-library/react-native';

import { listDates } from '@/domain/time/isoDate';
import {
  buildDailyTotal,
  buildReading,
  buildSite,
  TEST_DATE,
} from '@test/builders';
import {
  pressButton,
  selectOption,
  selectTab,
} from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';

const DATES = listDates({ from: '2026-06-09', to: TEST_DATE });
const TIMESTAMPS = DATES.flatMap(date =>
  ['09:00', '09:05', '09:10'].map(time => `${date}T${time}:00+02:00`),
);

describe('acceptance check 8: CSV export', () => {
  it('shares a file with a header and one row per reading of 7 days', async () => {
    const { services } = await renderApp({
      sites: [buildSite()],
      dailyTotals: DATES.map(date => buildDailyTotal({ date })),
      readings: TIMESTAMPS.map(timestamp =>
        buildReading({ ts: new Date(timestamp).toISOString() }),
      ),
    });

    await selectTab('More');
    await pressButton(/^Reports/);
    await selectOption('Last 7 days');
    await pressButton('Share CSV');

    await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));
    expect(services.files.sharedFiles[0].text.trim().split('\r\n')).toEqual([
      'site,timestamp,power_w,production_wh,consumption_wh,import_wh,export_wh,source',
      ...TIMESTAMPS.map(
        timestamp => `"Home roof",${timestamp},6000,500,100,0,400,backfill`,
      ),
    ]);
  });
});
