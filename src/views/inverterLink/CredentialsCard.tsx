import { useTranslation } from 'react-i18next';

import { BRANDS } from '@/api/brands';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SecretField } from '@/components/forms/SecretField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import type { InverterBrand } from '@/domain/entities/inverterLink';

import type { LinkForm } from './useLinkForm';

interface CredentialsCardProps extends Pick<LinkForm, 'control'> {
  brand: InverterBrand;
}

interface CredentialInputProps extends CredentialsCardProps {
  field: (typeof BRANDS)[InverterBrand]['credentialFields'][number];
}

function CredentialInput({ control, brand, field }: CredentialInputProps) {
  const { t } = useTranslation();
  const props = {
    control,
    name: `credentials.${brand}.${field.name}`,
    label: t(`inverterLink.fields.${field.name}`),
  } as const;

  switch (field.type) {
    case 'secret':
      return <SecretField {...props} />;
    case 'text':
      return (
        <TextField
          {...props}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      );
    case 'choice':
      return (
        <SelectField
          {...props}
          options={field.options.map(value => ({
            value,
            label: t(`inverterLink.options.${value}`),
          }))}
        />
      );
  }
}

export function CredentialsCard({ control, brand }: CredentialsCardProps) {
  const { t } = useTranslation();
  const { credentialFields, displayName } = BRANDS[brand];

  return (
    <Card title={t('inverterLink.keys')}>
      {credentialFields.map(field => (
        <CredentialInput
          key={field.name}
          control={control}
          brand={brand}
          field={field}
        />
      ))}
      <AppText variant="caption">
        {t('inverterLink.keysPrivacy', { brand: displayName })}
      </AppText>
    </Card>
  );
}
