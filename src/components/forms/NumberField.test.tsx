import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';

import { PillButton } from '@/components/buttons/PillButton';
import { pressButton } from '@test/screens/formActions';
import { renderComponent } from '@test/screens/renderComponent';

import { createFormResolver } from './createFormResolver';
import { NumberField } from './NumberField';
import { useFieldSchemas } from './useFieldSchemas';

const RANGE = { min: -90, max: 90 };

function LatitudeForm({ onSave = jest.fn() }) {
  const { createNumberSchema } = useFieldSchemas();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(
      z.object({ lat: createNumberSchema(RANGE, '°') }),
    ),
    defaultValues: { lat: '' },
  });
  const submitForm = handleSubmit(values => {
    onSave(values);
  });

  return (
    <>
      <NumberField
        control={control}
        name="lat"
        label="Latitude"
        range={RANGE}
      />
      <PillButton label="Save" onPress={() => void submitForm()} />
    </>
  );
}

async function submitLatitude(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Latitude'), text);
  await pressButton('Save');
}

it('submits typed text as a number', async () => {
  const onSave = jest.fn();
  await renderComponent(<LatitudeForm onSave={onSave} />);

  await submitLatitude(' -33,9 ');

  expect(onSave).toHaveBeenCalledWith({ lat: -33.9 });
});

it('names the valid range for invalid text', async () => {
  await renderComponent(<LatitudeForm />);

  await submitLatitude('481');

  expect(screen.getByText('Enter −90 to 90°.')).toBeOnTheScreen();
});

it('keeps invalid text', async () => {
  await renderComponent(<LatitudeForm />);

  await submitLatitude('481');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('481');
});

it('offers a keypad with a minus sign for a negative range', async () => {
  await renderComponent(<LatitudeForm />);

  expect(screen.getByLabelText('Latitude')).toHaveProp(
    'keyboardType',
    Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
  );
});
