import { buildScenario, TEST_SITE_ID } from '@test/builders';

import { scenariosSlice } from './scenarios';
import { removeSite } from './sites';

it("removes a site's scenarios with the site", () => {
  const otherScenario = buildScenario({ id: 'scenario-2', siteId: 'site-2' });

  const state = scenariosSlice.reducer(
    [buildScenario(), otherScenario],
    removeSite(TEST_SITE_ID),
  );

  expect(state).toEqual([otherScenario]);
});
