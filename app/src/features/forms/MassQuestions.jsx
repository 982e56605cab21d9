import { useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceQuestion, Filling, TextQuestion } from './questions.jsx';

// Fewer than this is one tap. From here on the number is typed.
const MANY = 4;

export function MassQuestions() {
  const { t } = useTranslation();
  const { record, texts, actions } = useContext(Filling);
  const isTyped = record.massCount >= MANY || 'massCount' in texts;
  const hasMass =
    record.massCount > 0 ||
    (isTyped && record.massCount === null) ||
    record.massMaxSizeMm > 0 ||
    record.massSegments.length > 0;

  const chooseCount = useCallback(
    massCount =>
      (isTyped && massCount === MANY) || actions.choose({ massCount }),
    [actions, isTyped],
  );

  const counts = [
    { value: 0, label: t('forms.noMass') },
    ...[1, 2, 3].map(value => ({ value, label: String(value) })),
    { value: MANY, label: t('forms.manyMasses', { least: MANY }) },
  ];
  return (
    <>
      <ChoiceQuestion
        field="massCount"
        options={counts}
        onChange={chooseCount}
        {...(isTyped && { value: MANY, error: undefined })}
      />
      {isTyped && (
        <TextQuestion
          field="massCount"
          anchorAs="typedMassCount"
          label={t('forms.exactMassCount')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {hasMass && (
        <>
          <TextQuestion field="massMaxSizeMm" inputMode="numeric" />
          <ChoiceQuestion field="massSegments" multiple />
        </>
      )}
    </>
  );
}
