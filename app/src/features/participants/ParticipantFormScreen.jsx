import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { formatDay } from '../../../../protocol/dates.js';
import { TYPED_FIELDS } from '../../database/participantInput.js';
import { usePhone } from '../../hooks/index.js';
import { formClosed, formOpened, selectForm } from '../../store/formSlice.js';
import { RegistrationForm } from './RegistrationForm.jsx';
import { PersonPending, usePerson } from './usePerson.jsx';

const textsOf = (person, language) => ({
  ...Object.fromEntries(TYPED_FIELDS.map(name => [name, person[name] ?? ''])),
  birthDate: formatDay(person.birthDate, language),
});

export default function ParticipantFormScreen({ route, navigation }) {
  const { key, params: { participantId, programId, problems } = {} } = route;
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { newId } = usePhone();
  const lookup = usePerson(participantId ?? null);
  const person = lookup.data;
  const form = useSelector(state => selectForm(state, key));
  const isNew = !participantId;

  useEffect(() => {
    if (form || !(isNew || person)) return;
    const initial = isNew ? { programId } : textsOf(person, i18n.language);
    dispatch(
      formOpened({
        key,
        isNew,
        // Made once, so that saving twice cannot register twice.
        id: person?.id ?? newId(),
        initial,
        texts: initial,
        problems: problems ?? {},
      }),
    );
  });
  useEffect(
    () => () => {
      dispatch(formClosed({ key }));
    },
    [dispatch, key],
  );
  useEffect(() => {
    if (!isNew) navigation.setOptions({ title: t('participants.titleEdit') });
  }, [isNew, navigation, t]);

  if (!form) return <PersonPending {...(!isNew && lookup)} />;
  return <RegistrationForm formKey={key} {...{ form, person }} />;
}
