import { useTranslation } from 'react-i18next';

import type { ChoiceOption } from '@/components/dialogs/ChoiceDialog';
import { SearchDialog } from '@/components/dialogs/SearchDialog';
import { DialogRow } from '@/components/lists/DialogRow';
import type { Settings } from '@/domain/entities/settings';
import { LANGUAGES } from '@/domain/entities/settings';
import { useServices } from '@/hooks/useServices';
import { LANGUAGE_NAMES } from '@/translations/languageNames';
import { resolveLanguage } from '@/translations/resolveLanguage';

import { useSetting } from './useSetting';

const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({
  value: language,
  label: LANGUAGE_NAMES[language],
})).sort((first, second) => first.label.localeCompare(second.label, 'en'));

export function LanguageRow() {
  const { t } = useTranslation();
  const { device } = useServices();
  const [language, setLanguage] = useSetting('language');
  const systemLanguage = resolveLanguage(
    'system',
    device.getLocale().languageTags,
  );
  const options: ChoiceOption<Settings['language']>[] = [
    {
      value: 'system',
      label: t('settings.system'),
      description: LANGUAGE_NAMES[systemLanguage],
    },
    ...LANGUAGE_OPTIONS,
  ];

  return (
    <DialogRow
      icon="translate"
      title={t('settings.language')}
      value={options.find(option => option.value === language)?.label}
      renderDialog={dialog => (
        <SearchDialog
          {...dialog}
          options={options}
          value={language}
          onSelect={setLanguage}
        />
      )}
    />
  );
}
