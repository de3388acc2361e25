import { screen } from '@testing-library/react-native';

import { selectSites } from '@/slices/sites';
import { buildSite } from '@test/builders';
import {
  fillFields,
  pressButton,
  selectOption,
} from '@test/screens/formActions';
import { openSiteSetup } from '@test/screens/openSiteSetup';

jest.mock('@/log');

const SYSTEM_FIELDS = {
  Name: ' Barn ',
  'Peak capacity': '9,8',
  Tilt: '35',
  Direction: '180',
  Latitude: '48.137',
  Longitude: '11.575',
};

async function completeSteps() {
  await fillFields(SYSTEM_FIELDS);
  await pressButton('Next: tariff');
  await fillFields({ 'Electricity price': '0.32', 'Feed-in tariff': '0,08' });
  await pressButton('Next: cost');
  await fillFields({ 'System cost': '15,000' });
  await pressButton(/^Install date/);
  await selectOption('15 June 2026');
}

describe('adding a site', () => {
  it('stores the values of all three steps', async () => {
    const { store } = await openSiteSetup();
    await completeSteps();

    await pressButton('Save site');

    await screen.findByText('Connect later');
    expect(selectSites(store.getState())).toMatchObject([
      {
        name: 'Barn',
        capacityKwp: 9.8,
        tiltDeg: 35,
        azimuthDeg: 180,
        lat: 48.137,
        lon: 11.575,
        timeZone: 'Europe/Berlin',
        currency: 'EUR',
        priceZone: null,
        fixedTariff: 0.32,
        feedInTariff: 0.08,
        systemCost: 15_000,
        installDate: '2026-06-15',
      },
    ]);
  });

  it('does not return to the saved form', async () => {
    await openSiteSetup();
    await completeSteps();
    await pressButton('Save site');

    await pressButton('Connect later');

    expect(await screen.findByText('Open form')).toBeVisible();
  });

  it('keeps the form when the disk is full', async () => {
    const { services } = await openSiteSetup();
    await completeSteps();
    services.storage.failWritesFrom(1);

    await pressButton('Save site');

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('System cost')).toHaveDisplayValue('15,000');
  });

  it.each([
    ['Peak capacity', '9800', /Enter 0.1 to 1,000\skWp/],
    ['Tilt', '91', /Enter 0 to 90°/],
    ['Direction', '360', /Enter 0 to 359°/],
    ['Latitude', '91', /Enter -90 to 90°/],
  ])('names the range of %s for "%s"', async (label, text, message) => {
    await openSiteSetup();
    await fillFields({ ...SYSTEM_FIELDS, [label]: text });

    await pressButton('Next: tariff');

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('goes back one step and keeps its values', async () => {
    await openSiteSetup();
    await fillFields(SYSTEM_FIELDS);
    await pressButton('Next: tariff');
    await screen.findByText('Step 2 of 3');

    await pressButton('Back');

    expect(screen.getByLabelText('Peak capacity')).toHaveDisplayValue('9,8');
  });

  it('asks before discarding typed text', async () => {
    await openSiteSetup();
    await fillFields({ Name: 'Barn' });

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('proposes the currency of the location', async () => {
    await openSiteSetup();
    await fillFields({
      ...SYSTEM_FIELDS,
      Latitude: '59.33',
      Longitude: '18.07',
    });

    await pressButton('Next: tariff');

    expect(
      await screen.findByRole('button', { name: 'Currency, SEK' }),
    ).toBeVisible();
  });
});

describe('editing a site', () => {
  it('changes only the edited field', async () => {
    const { store } = await openSiteSetup(buildSite());
    await fillFields({ 'Peak capacity': '12' });

    await pressButton('Save');

    await screen.findByText('Open form');
    expect(selectSites(store.getState())).toEqual([
      buildSite({ capacityKwp: 12 }),
    ]);
  });

  it('rejects an install date in the future', async () => {
    await openSiteSetup(buildSite({ installDate: '2026-06-16' }));

    await pressButton('Save');

    expect(
      await screen.findByText('Choose today or an earlier day.'),
    ).toBeVisible();
  });
});
