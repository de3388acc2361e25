import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

import type { FieldSchemas } from './fieldSchemas';
import { createFieldSchemas } from './fieldSchemas';

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return useMemo(() => createFieldSchemas(t, formatters), [t, formatters]);
}
