import { hasProblems } from '../../../../protocol/problems.js';
import {
  changeTo,
  withConsequences,
} from '../../../../protocol/visitAnswers.js';
import {
  formChanged,
  formMoved,
  formOpened,
  formReread,
  formSaved,
  saveFailed,
  selectForm,
} from '../../store/formSlice.js';
import { answersIn, unreadableTexts } from './typedAnswers.js';

export const recordIn = form => ({ ...form.stored, ...form.unsaved });

const hasUnsaved = form => Object.keys(form.unsaved).length > 0;

export const wouldLoseWork = form =>
  hasUnsaved(form) || hasProblems(unreadableTexts(form));

const onOpenForm =
  (key, work) =>
  (dispatch, getState, { phone }) => {
    const form = selectForm(getState(), key);
    return form && work(form, dispatch, phone.forms);
  };

/** Without `stored`, it opens a blank form. */
export const openForm =
  ({ key, type, participantId, stored, problems = {} }) =>
  (dispatch, getState, { phone }) =>
    dispatch(
      formOpened({
        key,
        type,
        problems,
        stored: stored ?? phone.forms.blank(type, participantId),
      }),
    );

/** Takes in what a sync has done to the record meanwhile. */
export const rereadForm = key =>
  onOpenForm(key, async (form, dispatch, forms) => {
    const stored = await forms.get(form.type, form.stored.id);
    if (stored) dispatch(formReread({ key, stored, revision: form.revision }));
  });

/** Answers whether all is saved. The database takes saves in the order that they are made. */
export const saveAnswers = key =>
  onOpenForm(key, async (form, dispatch, forms) => {
    if (!hasUnsaved(form)) return true;
    try {
      const stored = await forms.save(form.type, form.stored, form.unsaved);
      dispatch(formSaved({ key, stored, revision: form.revision }));
      return true;
    } catch (error) {
      dispatch(saveFailed({ key, code: error.code ?? 'failed' }));
      return false;
    }
  });

export const chooseAnswers = (key, chosen) =>
  onOpenForm(key, (form, dispatch) => {
    const answers = changeTo(recordIn(form), chosen);
    dispatch(formChanged({ key, answers }));
    return dispatch(saveAnswers(key));
  });

export const typeAnswer = (key, field, text) =>
  onOpenForm(key, (form, dispatch) =>
    dispatch(
      formChanged({
        key,
        answers: withConsequences(answersIn(form.type, field, text)),
        texts: { [field]: text },
      }),
    ),
  );

/** Like saveAnswers, but stores a form in which nothing is answered yet too. */
export const keepDraft = key =>
  onOpenForm(key, async (form, dispatch, forms) => {
    if (!(await dispatch(saveAnswers(key)))) return false;
    await forms.keep(form.type, form.stored);
    return true;
  });

export const isSafeToLeave = key =>
  onOpenForm(
    key,
    async (form, dispatch) =>
      (await dispatch(saveAnswers(key))) && !hasProblems(unreadableTexts(form)),
  );

/** Its screen closes next, so it is not drawn once more as read-only. */
export const completeForm = key =>
  onOpenForm(key, (form, dispatch, forms) =>
    forms.complete(form.type, form.stored),
  );

const moveForm = (key, move) =>
  onOpenForm(key, async (form, dispatch, forms) => {
    dispatch(formMoved({ key, stored: await move(forms, form) }));
  });

export const editForm = key =>
  moveForm(key, (forms, { type, stored }) => forms.edit(type, stored.id));

export const reopenForm = (key, reason) =>
  moveForm(key, (forms, { type, stored }) =>
    forms.reopen(type, stored.id, reason),
  );

export const discardVisit = key =>
  moveForm(key, (forms, { stored }) => forms.discardVisit(stored.id));
