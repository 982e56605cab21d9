import { useCallback, useState } from 'react';

// A run of typed fields ends where a tap is due: at the sex, the suggested places and the consent.
const NEXT = {
  programId: 'nationalId',
  nationalId: 'firstName',
  firstName: 'lastName',
  birthDate: 'village',
  district: 'province',
  province: 'phone',
};

/** Answers the props that make a field's return key move on, since the keyboard hides the next field. */
export function useNextKey() {
  const [inputs] = useState(() => new Map());
  return useCallback(
    field => ({
      ref: input => {
        inputs.set(field, input);
      },
      ...(NEXT[field] && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        // The national ID is not shown when a participant is edited.
        onSubmitEditing: () =>
          (inputs.get(NEXT[field]) ?? inputs.get('firstName')).focus(),
      }),
    }),
    [inputs],
  );
}
