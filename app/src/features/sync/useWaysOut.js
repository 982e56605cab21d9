import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../components/index.js';
import { usePhone } from '../../hooks/index.js';
import { losesSuspicion } from './alarms.js';
import { unsettledKey } from './wording.js';

const FORMS = {
  participant: 'ParticipantForm',
  baselineForm: 'BaselineForm',
  visit: 'UltrasoundForm',
};
// The next problem appears under the finger, so a double tap would settle it unseen.
const UNSEEN_MS = 500;

/** `take(way)` follows a way out, after the questions that it needs. */
export function useWaysOut(problem, onUpload) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const { problems } = usePhone();
  const [shownAt] = useState(() => performance.now());
  const { id, type, person, server, differentPeople } = problem;

  const ask = topic =>
    confirm({
      danger: true,
      title: t(`sync.${topic}.question`),
      text: t(`sync.${topic}.consequence`),
      action: t(`sync.${topic}.confirm`),
    });

  function isAgreed(way) {
    if (differentPeople) return ask('differentPeople');
    if (losesSuspicion(problem, way)) return ask('suspicion');
    if (way === 'drop') return ask('drop');
    return performance.now() - shownAt > UNSEEN_MS;
  }

  async function settle(way, options) {
    if (!(await isAgreed(way))) return;
    try {
      await problems.settle(id, way, {
        ...options,
        samePerson: differentPeople,
        shownCommit: server?.commit,
      });
    } catch (error) {
      toast(t(unsettledKey(error)), 'danger');
    }
  }

  const openForm = atFields =>
    navigation.navigate(FORMS[type], {
      participantId: person.id,
      ...(type !== 'participant' && { formId: id }),
      problems: atFields,
    });

  function take(way) {
    if (way === 'retry') return onUpload();
    if (way === 'correct') return openForm(problem.fields);
    if (way === 'new_id') return openForm({ programId: 'program_id_in_use' });
    return settle(way);
  }

  return { take, settle };
}
