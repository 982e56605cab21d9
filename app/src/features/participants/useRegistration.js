import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useConfirm, useToast } from '../../components/index.js';
import { useLeaveGuard, usePhone } from '../../hooks/index.js';
import { formChanged, problemsFound } from '../../store/formSlice.js';
import { useFieldScroll } from '../forms/useFieldScroll.js';

/** What the participant form shows and does. `form.initial` holds its texts as it opened. */
export function useRegistration(key, form) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { participants } = usePhone();
  const confirm = useConfirm();
  const toast = useToast();
  const { scrollRef, anchor, scrollToFirst } = useFieldScroll(form.problems);
  // The digits stay here, out of the store, until they are hashed.
  const [nationalId, setNationalId] = useState('');
  const [idHolder, setIdHolder] = useState(null);
  const [known, setKnown] = useState(null);
  const isDone = useRef(false);

  const texts = { ...form.texts, nationalId };
  const changed = Object.fromEntries(
    Object.entries(texts).filter(
      ([field, text]) => (text || '') !== (form.initial[field] || ''),
    ),
  );
  useLeaveGuard(Object.keys(changed).length > 0, () => isDone.current);

  function open(participantId) {
    isDone.current = true;
    navigation.replace('ParticipantDetail', { participantId });
  }

  async function store(confirmed) {
    if (form.isNew) {
      open((await participants.register(form.id, texts, { confirmed })).id);
    } else {
      await participants.update(form.id, changed, { confirmed });
      isDone.current = true;
      navigation.goBack();
    }
    toast(t('participants.saved'));
  }

  const doubtsCheckDigit = async () =>
    !(await confirm({
      title: t('participants.checkDigitTitle'),
      text: t('participants.checkDigitText'),
      action: t('participants.checkDigitConfirm'),
      cancel: t('participants.lookAgain'),
      icon: 'card-account-details-outline',
    }));

  async function save(confirmed = []) {
    if (isDone.current) return;
    setKnown(null);
    try {
      await store(confirmed);
    } catch (error) {
      const { code, problems = {}, participant } = error;
      dispatch(problemsFound({ key, problems }));
      if (code === 'invalid') {
        setIdHolder(participant);
        scrollToFirst(problems);
      } else if (code === 'national_id_known') {
        setKnown({ participant, saveAnyway: () => save([...confirmed, code]) });
      } else if (code !== 'check_digit') {
        throw error;
      } else if (await doubtsCheckDigit()) {
        scrollToFirst({ nationalId: code });
      } else {
        await save([...confirmed, code]);
      }
    }
  }

  const change = useCallback(
    typed => {
      const hasDigits = 'nationalId' in typed;
      if (hasDigits) setNationalId(typed.nationalId);
      const kept = hasDigits ? { ...typed, nationalId: '' } : typed;
      dispatch(formChanged({ key, texts: kept }));
    },
    [dispatch, key],
  );

  return {
    scrollRef,
    anchor,
    save,
    open,
    texts,
    change,
    /** Who already has the typed participant ID. */
    idHolder: form.problems.programId && idHolder,
    /** Who already has the typed national ID, and the way to go on all the same. */
    known,
    dismissKnown() {
      setKnown(null);
      scrollToFirst({ nationalId: 'national_id_known' });
    },
  };
}
