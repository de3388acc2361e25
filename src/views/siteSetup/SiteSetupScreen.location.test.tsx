import { screen } from '@testing-library/react-native';

import {
  fillFields,
  pressButton,
  selectOption,
} from '@test/screens/formActions';
import { openSiteSetup } from '@test/screens/openSiteSetup';

describe('the location', () => {
  it('distributes a pasted pair over both fields', async () => {
    await openSiteSetup();

    await fillFields({ Latitude: '33.87° S, 151.21° E' });

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('−33.87');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('151.21');
  });

  it('proposes the time zone of the device location', async () => {
    await openSiteSetup();

    await pressButton('Use my location');

    expect(await screen.findByText('Europe/Berlin')).toBeVisible();
  });

  it('keeps a selected time zone when the coordinates change', async () => {
    await openSiteSetup();
    await pressButton(/^Time zone/);
    await fillFields({ Search: 'vienna' });
    await selectOption('Europe/Vienna');

    await fillFields({ Latitude: '48.137, 11.575' });

    expect(screen.getByText('Europe/Vienna')).toBeVisible();
  });

  it.each([
    ['denied', 'Location access is off'],
    ['unavailable', "Couldn't find your location"],
  ])('explains the status "%s"', async (status, message) => {
    const { services } = await openSiteSetup();
    services.location.setStatus(status);

    await pressButton('Use my location');

    expect(await screen.findByText(message)).toBeVisible();
  });

  it('removes the failure notice once valid coordinates are typed', async () => {
    const { services } = await openSiteSetup();
    services.location.setStatus('denied');
    await pressButton('Use my location');
    await screen.findByText('Location access is off');

    await fillFields({ Latitude: '48.137', Longitude: '11.575' });

    expect(screen.queryByText('Location access is off')).not.toBeOnTheScreen();
  });
});

describe('measuring with the phone', () => {
  it('fills in the angles and keeps the other fields', async () => {
    await openSiteSetup();
    await fillFields({ Name: 'Barn' });

    await pressButton('Measure with this phone');
    await pressButton('Use values');

    expect(screen.getByLabelText('Tilt')).toHaveDisplayValue('28');
    expect(screen.getByLabelText('Direction')).toHaveDisplayValue('205');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Barn');
  });

  it('asks for coordinates when the location is denied', async () => {
    const { services } = await openSiteSetup();
    services.location.setStatus('denied');

    await pressButton('Measure with this phone');

    expect(
      await screen.findByText(/^Enter the location first/),
    ).toBeOnTheScreen();
  });
});
