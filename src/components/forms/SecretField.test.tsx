import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { pressButton } from '@test/screens/formActions';
import { renderComponent } from '@test/screens/renderComponent';

import { SecretField } from './SecretField';

function PasswordForm() {
  const { control } = useForm({ defaultValues: { password: '' } });
  return <SecretField control={control} name="password" label="Password" />;
}

it('hides its text until the user reveals it', async () => {
  await renderComponent(<PasswordForm />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show Password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
