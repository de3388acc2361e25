import { mapValues } from 'es-toolkit/object/mapValues';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BRANDS } from '@/api/brands';
import type { CredentialField, Credentials } from '@/api/InverterProvider';
import { createFormResolver } from '@/components/forms/createFormResolver';
import type { InverterLink } from '@/domain/entities/inverterLink';
import { INVERTER_BRANDS } from '@/domain/entities/inverterLink';
import type { Site } from '@/domain/entities/site';

const brandSchema = z.enum(INVERTER_BRANDS);

/** Each brand has its own values, so switching between them loses nothing. */
const valuesSchema = z.object({
  brand: brandSchema,
  credentials: z.record(brandSchema, z.record(z.string(), z.string())),
  plantIds: z.record(brandSchema, z.string()),
});

type LinkFormValues = z.infer<typeof valuesSchema>;
export type LinkForm = ReturnType<typeof useLinkForm>;

/** Returns the trimmed values of the selected brand. */
export function getLinkInput({ brand, credentials, plantIds }: LinkFormValues) {
  return {
    brand,
    // A password can begin or end with a space.
    credentials: mapValues(credentials[brand], (value, name) =>
      name === 'password' ? value : value.trim(),
    ),
    plantId: plantIds[brand].trim(),
  };
}

function isRequired(field: CredentialField): boolean {
  return field.type === 'choice' || !field.isOptional;
}

function createDefaultCredentials(
  fields: readonly CredentialField[],
  timeZone: string,
): Credentials {
  return Object.fromEntries(
    fields.map(field => [
      field.name,
      field.type === 'choice' ? field.getDefaultOption(timeZone) : '',
    ]),
  );
}

export function useLinkForm(
  site: Site,
  link: InverterLink | null,
  storedCredentials: Credentials,
) {
  const { t } = useTranslation();

  const schema = valuesSchema.superRefine((values, context) => {
    const { brand, credentials, plantId } = getLinkInput(values);
    for (const field of BRANDS[brand].credentialFields) {
      if (isRequired(field) && !credentials[field.name]) {
        context.addIssue({
          code: 'custom',
          path: ['credentials', brand, field.name],
          message: t('common.field.required'),
        });
      }
    }
    if (!plantId) {
      context.addIssue({
        code: 'custom',
        path: ['plantIds', brand],
        message: t('inverterLink.plantRequired'),
      });
    }
  });

  return useForm<LinkFormValues>({
    resolver: createFormResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      brand: link?.brand ?? INVERTER_BRANDS[0],
      credentials: mapValues(BRANDS, ({ credentialFields }, brand) => ({
        ...createDefaultCredentials(credentialFields, site.timeZone),
        ...(brand === link?.brand ? storedCredentials : {}),
      })),
      plantIds: mapValues(BRANDS, (_definition, brand) =>
        brand === link?.brand ? link.plantId : '',
      ),
    },
  });
}
