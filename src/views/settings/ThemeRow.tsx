import { useTranslation } from 'react-i18next';

import type { ChoiceOption } from '@/components/dialogs/ChoiceDialog';
import { ChoiceDialog } from '@/components/dialogs/ChoiceDialog';
import { DialogRow } from '@/components/lists/DialogRow';
import type { Settings } from '@/domain/entities/settings';

import { useSetting } from './useSetting';

export function ThemeRow() {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  const options: ChoiceOption<Settings['theme']>[] = [
    {
      value: 'system',
      label: t('settings.system'),
      description: t('settings.theme.systemHint'),
    },
    { value: 'light', label: t('settings.theme.light') },
    { value: 'dark', label: t('settings.theme.dark') },
  ];

  return (
    <DialogRow
      icon="circle-half-full"
      title={t('settings.theme.title')}
      value={options.find(option => option.value === theme)?.label}
      renderDialog={dialog => (
        <ChoiceDialog
          {...dialog}
          options={options}
          value={theme}
          onSelect={setTheme}
        />
      )}
    />
  );
}
