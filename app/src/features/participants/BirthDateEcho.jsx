import { useTranslation } from 'react-i18next';
import { formatDay, parseDay } from '../../../../protocol/dates.js';
import { Text } from '../../components/index.js';
import { describeAge } from '../../utils/describeRecord.js';

/** Reads a typed birth date back with its month in words and the age, so that a slip shows. */
export function BirthDateEcho({ typed }) {
  const { t, i18n } = useTranslation();
  const { value } = parseDay(typed, { yearAlone: true });
  if (!value || Date.parse(value) > Date.now()) {
    return (
      <Text variant="small" color="muted">
        {t('participants.birthDateHint')}
      </Text>
    );
  }
  const [date, month, year] = formatDay(value, i18n.language).split('/');
  const monthName = t('participants.months').split(' ')[month - 1];
  return (
    <Text variant="smallLabel" color="link" aria-live="polite">
      {`${Number(date)} ${monthName} ${year} · ${describeAge(value, { t })}`}
    </Text>
  );
}
