import { Dialog } from '../../components/index.js';
import { describeValue, fullName } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';

/** Offers the record of the participant who already has the typed national ID. */
export function AlreadyHere({ participant, saveAnyway, onOpen, onDismiss }) {
  const words = useWords();
  const { t } = words;
  return (
    <Dialog
      icon="account-check"
      title={t('participants.knownTitle')}
      text={t('participants.knownText', {
        name: fullName(participant),
        id: participant.programId,
        birthDate: describeValue('birthDate', participant, words),
      })}
      actions={[
        {
          label: t('participants.openRecord'),
          onPress: () => onOpen(participant.id),
        },
        {
          kind: 'secondary',
          label: t('participants.saveAnyway'),
          onPress: saveAnyway,
        },
      ]}
      cancel={t('participants.lookAgain')}
      onDismiss={onDismiss}
    />
  );
}
