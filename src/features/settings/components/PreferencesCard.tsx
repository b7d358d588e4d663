import { Card, ChipGroup, Divider, FieldFrame } from '../../../components';
import { LANGUAGES, useTranslation, type Language } from '../../../i18n';
import { usePreferences, type LanguagePreference, type ThemePreference } from '../../preferences/store';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

/** Each name is in its own language, so that it is readable whichever language is active. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

export function PreferencesCard() {
  const { t } = useTranslation();
  const { theme, setTheme, language, setLanguage } = usePreferences();
  const themeOptions = THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }));
  const languageOptions = [
    { value: 'system', label: t('settings.language.system') } as const,
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  return (
    <Card>
      <FieldFrame label={t('settings.theme.title')}>
        <ChipGroup options={themeOptions} value={theme} onChange={setTheme} />
      </FieldFrame>
      <Divider />
      <FieldFrame label={t('settings.language.title')}>
        <ChipGroup<LanguagePreference> options={languageOptions} value={language} onChange={setLanguage} />
      </FieldFrame>
    </Card>
  );
}
