import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

/**
 * The forms on screen, each under its route's key. A national ID is never put here.
 *
 *   stored    the record as last read from the database
 *   unsaved   answers given since, kept until a save that holds them all has succeeded
 *   revision  counts the changes, so that the reply to an older save cannot clear newer ones
 *   texts     fields as they were typed
 *   problems  objections from the server or the last save, each until its field changes
 *   failure   the code of the last save's failure
 */
const FRESH = {
  unsaved: {},
  revision: 0,
  texts: {},
  problems: {},
  failure: null,
};

// A save may end after its screen has closed.
const inOpenForm =
  change =>
  (state, { payload }) => {
    if (state[payload.key]) change(state[payload.key], payload);
  };

const slice = createSlice({
  name: 'form',
  initialState: {},
  reducers: {
    formOpened(state, { payload: { key, ...form } }) {
      state[key] = { ...FRESH, ...form };
    },
    formClosed(state, { payload: { key } }) {
      delete state[key];
    },
    formChanged: inOpenForm((form, { answers = {}, texts = {} }) => {
      for (const field of Object.keys({ ...answers, ...texts })) {
        delete form.texts[field];
        delete form.problems[field];
      }
      Object.assign(form.unsaved, answers);
      Object.assign(form.texts, texts);
      form.revision += 1;
    }),
    formSaved: inOpenForm((form, { stored, revision }) => {
      form.stored = stored;
      form.failure = null;
      if (revision === form.revision) form.unsaved = {};
    }),
    formReread: inOpenForm((form, { stored, revision }) => {
      const isNews = !isEqual(original(form).stored, stored);
      if (isNews && revision === form.revision) form.stored = stored;
    }),
    formMoved: inOpenForm((form, { stored }) => {
      const { problems, revision } = form;
      Object.assign(form, FRESH, { stored, problems, revision: revision + 1 });
    }),
    saveFailed: inOpenForm((form, { code }) => {
      form.failure = code;
    }),
    problemsFound: inOpenForm((form, { problems }) => {
      form.problems = problems;
    }),
  },
});

export const {
  formOpened,
  formClosed,
  formChanged,
  formSaved,
  formReread,
  formMoved,
  saveFailed,
  problemsFound,
} = slice.actions;
export default slice.reducer;

export const selectForm = (state, key) => state.form[key];
