import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, Screen, useCovered, useToast } from '../../components/index.js';
import { useServices } from '../../hooks/index.js';
import { selectSession } from '../../store/sessionSlice.js';
import { PinEntry } from '../auth/PinEntry.jsx';
import { useNewPin } from '../auth/useNewPin.js';

function Steps({ onChanged }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const { triesLeft } = useSelector(selectSession);
  const [oldPin, setOldPin] = useState(null);
  const [verdict, setVerdict] = useState(null);

  const errors = {
    wrong: `${t('auth.wrongPin')} · ${t('auth.triesLeft', { count: triesLeft })}`,
    refused: t('auth.clockWrong'),
  };
  function isRight(answer) {
    setVerdict(answer);
    return answer === 'right';
  }

  const oldEntry = {
    label: t('settings.currentPin'),
    onPin: async pin => isRight(await session.verifyPin(pin)) && setOldPin(pin),
  };
  const newEntry = useNewPin(
    async pin => isRight(await session.changePin(oldPin, pin)) && onChanged(),
  );
  const entry = oldPin === null ? oldEntry : newEntry;

  return (
    <Card icon="dialpad" title={entry.label}>
      <PinEntry {...entry} error={errors[verdict] ?? entry.error} />
    </Card>
  );
}

export default function ChangePinScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();

  function onChanged() {
    toast(t('settings.pinChanged'));
    navigation.goBack();
  }

  // The lock takes the steps away, and with them the PINs typed so far.
  return <Screen>{!useCovered() && <Steps onChanged={onChanged} />}</Screen>;
}
