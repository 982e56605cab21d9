import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from '../../components/index.js';
import { formClosed, selectForm } from '../../store/formSlice.js';
import { PersonStrip } from '../participants/PersonStrip.jsx';
import { StatusPill } from '../participants/pills.jsx';
import { PersonPending, usePerson } from '../participants/usePerson.jsx';
import { FormButtons } from './FormButtons.jsx';
import { FormNotice, SaveFailure } from './notices.jsx';
import { openForm, rereadForm, saveAnswers } from './formThunks.js';
import { Filling } from './questions.jsx';
import { useFilling } from './useFilling.js';

function OpenForm({ formKey, form, person, beforeComplete, children }) {
  const filling = useFilling(formKey, form);
  const { record } = filling;
  return (
    <Filling.Provider value={filling}>
      <Screen
        scrollRef={filling.scrollRef}
        top={
          <PersonStrip
            person={person}
            right={!record.isBlank && <StatusPill status={record.status} />}
          />
        }
        footer={
          <>
            <SaveFailure formKey={formKey} code={form.failure} />
            <FormButtons
              formKey={formKey}
              mayComplete={async () =>
                filling.check() && beforeComplete(record, person)
              }
            />
          </>
        }
      >
        <FormNotice record={record} />
        {children}
      </Screen>
    </Filling.Provider>
  );
}

/**
 * The frame of a baseline form or a visit, whose questions are its children.
 * `findStored(person)` picks the record to open; without one the form starts blank.
 */
export function FormScreen({
  type,
  findStored,
  beforeComplete = () => true,
  children,
}) {
  const { key, params } = useRoute();
  const dispatch = useDispatch();
  const lookup = usePerson(params.participantId);
  const person = lookup.data;
  const form = useSelector(state => selectForm(state, key));

  useEffect(() => {
    if (!person || form) return;
    dispatch(
      openForm({
        key,
        type,
        participantId: person.id,
        stored: findStored(person),
        problems: params.problems,
      }),
    );
  });

  // `person` is read anew after every change to the database.
  useEffect(() => {
    dispatch(rereadForm(key));
  }, [dispatch, key, person]);

  useEffect(
    () => () => {
      dispatch(saveAnswers(key));
      dispatch(formClosed({ key }));
    },
    [dispatch, key],
  );

  if (!person || !form) return <PersonPending {...lookup} />;
  return (
    <OpenForm formKey={key} {...{ form, person, beforeComplete }}>
      {children}
    </OpenForm>
  );
}
