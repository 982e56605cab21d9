import { useContext, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, SearchSheet } from '../../components/index.js';
import { selectUser } from '../../store/sessionSlice.js';
import { useWords } from '../../utils/useWords.js';
import { ChoiceQuestion, Filling } from './questions.jsx';

const MOST_IN_A_ROW = 6;

/** One tap picks the examiner. A long staff list is a sheet, which opens by itself for the day's first visit. */
export function ExaminerQuestion() {
  const { t, staff } = useWords();
  const user = useSelector(selectUser);
  const { record, readOnly, actions } = useContext(Filling);

  const isUser = option => option.value === user.id;
  const isChosen = option => option.value === record.examinerId;
  const everyone = staff
    .map(({ id, displayName, active }) => ({
      value: id,
      label: displayName,
      active,
    }))
    .filter(option => option.active || isChosen(option))
    .sort((one, other) => isUser(other) - isUser(one));
  const isLong = everyone.length > MOST_IN_A_ROW;
  const [isSearching, setSearching] = useState(
    isLong && Boolean(record.isBlank) && !record.examinerId,
  );

  const inTheRow = option =>
    isChosen(option) || (!readOnly && (!isLong || isUser(option)));
  return (
    <>
      <ChoiceQuestion field="examinerId" options={everyone.filter(inTheRow)} />
      {isLong && !readOnly && (
        <Button
          kind="plain"
          icon="account-search"
          label={t('forms.otherExaminer')}
          onPress={() => setSearching(true)}
        />
      )}
      {isSearching && (
        <SearchSheet
          title={t('fields.label.examinerId')}
          options={everyone}
          value={record.examinerId}
          onChange={examinerId => actions.choose({ examinerId })}
          onDismiss={() => setSearching(false)}
        />
      )}
    </>
  );
}
