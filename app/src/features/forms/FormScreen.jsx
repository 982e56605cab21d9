import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { hasProblems } from '../../../../protocol/problems.js';
import { Screen } from '../../components/index.js';
import { useLeaveGuard } from '../../hooks/index.js';
import { formClosed, selectForm } from '../../store/formSlice.js';
import { PersonStrip } from '../participants/PersonStrip.jsx';
import { StatusPill } from '../participants/pills.jsx';
import { PersonPending, usePerson } from '../participants/usePerson.jsx';
import { BelowTheFold } from './BelowTheFold.jsx';
import { FormButtons } from './FormButtons.jsx';
import { FormNotice, SaveFailure } from './notices.jsx';
import {
  isSafeToLeave,
  openForm,
  rereadForm,
  saveAnswers,
  wouldLoseWork,
} from './formThunks.js';
import { Filling } from './questions.jsx';
import { useFilling } from './useFilling.js';

// By itself, since a guard's component is drawn again whenever any screen's guard changes.
function LeaveGuard({ formKey, atRisk }) {
  const dispatch = useDispatch();
  useLeaveGuard(atRisk, () => dispatch(isSafeToLeave(formKey)));
  return null;
}

function OpenForm({ formKey, form, person, beforeComplete, top, children }) {
  const filling = useFilling(formKey, form);
  const { record } = filling;
  return (
    <Filling.Provider value={filling}>
      <LeaveGuard formKey={formKey} atRisk={wouldLoseWork(form)} />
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
        {top}
        <BelowTheFold atOnce={hasProblems(form.problems)}>
          {children}
        </BelowTheFold>
      </Screen>
    </Filling.Provider>
  );
}

/**
 * The frame of a baseline form or a visit, whose questions are `top`, which fills a phone's
 * screen, and then its children.
 * `findStored(person)` picks the record to open; without one the form starts blank.
 */
export function FormScreen({
  type,
  findStored,
  beforeComplete = () => true,
  top,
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

  // `person` holds the forms, so it changes whenever this one does.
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
    <OpenForm formKey={key} {...{ form, person, beforeComplete, top }}>
      {children}
    </OpenForm>
  );
}
