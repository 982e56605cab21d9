import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../../protocol/dates.js';
import { useConfirm } from '../../components/index.js';
import { fullName } from '../../utils/describeRecord.js';

/** Answers a function that tells whether a person may have this visit, asking if its day already has one. */
export function useSecondVisitQuestion() {
  const { t, i18n } = useTranslation();
  const confirm = useConfirm();
  return async (person, { id, examDate }) =>
    !person.visits.some(
      visit => visit.examDate === examDate && visit.id !== id,
    ) ||
    confirm({
      title: t('forms.secondVisitTitle'),
      text: t('forms.secondVisitText', {
        name: fullName(person),
        day: formatDay(examDate, i18n.language),
      }),
      action: t('forms.secondVisitConfirm'),
    });
}
