import { useTranslation } from 'react-i18next';
import { usePhone } from '../hooks/index.js';

/** What describeRecord.js needs to word a record. */
export function useWords() {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language, staff: usePhone().staff() };
}
