import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '@/components/ui/OptionRow';
import { preferencesSchema, usePreferencesStore } from '@/stores/preferencesStore';

export function PreferenceRows() {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  return (
    <>
      <OptionRow
        icon={Languages}
        title={t('me.language')}
        value={preferences.language}
        options={preferencesSchema.shape.language.options.map((value) => ({
          value,
          label: t(`me.languages.${value}`),
        }))}
        onChange={(language) => usePreferencesStore.setState({ language })}
      />
      <OptionRow
        icon={SunMoon}
        title={t('me.theme')}
        value={preferences.theme}
        options={preferencesSchema.shape.theme.options.map((value) => ({ value, label: t(`me.themes.${value}`) }))}
        onChange={(theme) => usePreferencesStore.setState({ theme })}
      />
    </>
  );
}
