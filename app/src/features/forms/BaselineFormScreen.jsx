import { useTranslation } from 'react-i18next';
import { Card } from '../../components/index.js';
import { FormScreen } from './FormScreen.jsx';
import { ChoiceQuestion, NoteQuestion } from './questions.jsx';

export default function BaselineFormScreen() {
  const { t } = useTranslation();
  return (
    <FormScreen
      type="baselineForm"
      findStored={person => person.baseline}
      top={
        <Card icon="clipboard-text-outline" title={t('forms.section.history')}>
          <NoteQuestion field="notes" hint={t('forms.hint.notes')} />
          <ChoiceQuestion field="flukeHistory" />
        </Card>
      }
    >
      <Card icon="fish" title={t('forms.section.habits')}>
        <ChoiceQuestion field="rawFishFreq" />
        <ChoiceQuestion field="alcohol" />
        <ChoiceQuestion field="smoking" />
      </Card>
      <Card icon="account-group" title={t('forms.section.family')}>
        <ChoiceQuestion field="familyCca" />
      </Card>
      <Card icon="pill" title={t('forms.section.treatment')}>
        <ChoiceQuestion
          field="praziquantelUse"
          hint={t('forms.hint.praziquantelUse')}
        />
      </Card>
    </FormScreen>
  );
}
