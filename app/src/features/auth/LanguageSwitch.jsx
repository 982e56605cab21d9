import { useTranslation } from 'react-i18next';
import { Button } from '../../components/index.js';
import { LANGUAGES } from '../../i18n/index.js';
import { chooseLanguage } from '../../i18n/savedLanguage.js';

export function LanguageSwitch({ style }) {
  const { i18n } = useTranslation();
  const other = LANGUAGES.find(({ value }) => value !== i18n.language);
  return (
    <Button
      kind="plainBrand"
      icon="translate"
      label={other.label}
      onPress={() => chooseLanguage(other.value)}
      style={style}
    />
  );
}
