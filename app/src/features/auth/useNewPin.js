import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Asks for a new PIN twice. Answers the props of a PinEntry. */
export function useNewPin(onChosen) {
  const { t } = useTranslation();
  const [first, setFirst] = useState(null);
  const [differed, setDiffered] = useState(false);

  async function onPin(pin) {
    if (pin === first) return onChosen(pin);
    setDiffered(first !== null);
    setFirst(first === null ? pin : null);
  }

  return {
    label: t(first === null ? 'auth.choosePin' : 'auth.repeatPin'),
    error: differed && t('auth.pinsDiffer'),
    onPin,
  };
}
