import { screen } from '@testing-library/react-native';

import { CalendarScreen } from '@/views/calendar/CalendarScreen';
import { HistoryScreen } from '@/views/history/HistoryScreen';
import { InsightsScreen } from '@/views/insights/InsightsScreen';
import { buildDailyTotal, buildSite } from '@test/builders';
import { renderWithProviders } from '@test/screens/renderWithProviders';

const HOME = buildSite({ name: 'Home roof' });
const BARN = buildSite({ id: 'site-2', name: 'Barn' });
const dailyTotals = [buildDailyTotal()];

describe.each([
  ['History', HistoryScreen],
  ['Calendar', CalendarScreen],
  ['Insights', InsightsScreen],
])('%s', (_name, Screen) => {
  it('names the active site when there are several', async () => {
    await renderWithProviders(<Screen />, { sites: [HOME, BARN], dailyTotals });

    expect(screen.getByText('Home roof')).toBeVisible();
  });

  it('does not name the only site', async () => {
    await renderWithProviders(<Screen />, { sites: [HOME], dailyTotals });

    expect(screen.queryByText('Home roof')).toBeNull();
  });
});
