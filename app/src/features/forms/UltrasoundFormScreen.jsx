import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { bangkokDay } from '../../../../protocol/dates.js';
import { forcedFollowUp } from '../../../../protocol/visitAnswers.js';
import { Card, DATE_KEYPAD } from '../../components/index.js';
import { ExaminerQuestion } from './ExaminerQuestion.jsx';
import { FormScreen } from './FormScreen.jsx';
import { MassQuestions } from './MassQuestions.jsx';
import { NormalShortcut } from './NormalShortcut.jsx';
import {
  ChoiceQuestion,
  Filling,
  NoteQuestion,
  TextQuestion,
} from './questions.jsx';
import { useSecondVisitQuestion } from './useSecondVisitQuestion.js';
import { VisitActions } from './VisitActions.jsx';

function FollowUpQuestion() {
  const { t } = useTranslation();
  const { record } = useContext(Filling);
  const isForced = Boolean(forcedFollowUp(record));
  return (
    <ChoiceQuestion
      field="followUp"
      stacked
      locked={isForced}
      hint={isForced && t('problems.must_refer')}
    />
  );
}

export default function UltrasoundFormScreen({ route }) {
  const { t } = useTranslation();
  const mayHaveVisit = useSecondVisitQuestion();
  // A second visit today was asked about before its form opened.
  const beforeComplete = (visit, person) =>
    visit.examDate === bangkokDay(Date.now()) || mayHaveVisit(person, visit);

  return (
    <FormScreen
      type="visit"
      findStored={({ visits }) =>
        visits.find(visit => visit.id === route.params.formId)
      }
      beforeComplete={beforeComplete}
      top={
        <>
          <Card>
            <TextQuestion
              field="examDate"
              icon="calendar"
              {...DATE_KEYPAD}
              placeholder={t('participants.dayPattern')}
              selectTextOnFocus
            />
            <ExaminerQuestion />
          </Card>
          <NormalShortcut />
          <Card icon="radar" title={t('forms.section.liver')}>
            <ChoiceQuestion
              field="liverEcho"
              hint={t('forms.hint.liverEcho')}
            />
            <MassQuestions />
            <ChoiceQuestion field="ductDilatation" />
          </Card>
        </>
      }
    >
      <Card icon="magnify-scan" title={t('forms.section.otherOrgans')}>
        <ChoiceQuestion field="gallbladder" />
        <ChoiceQuestion field="kidney" />
        <NoteQuestion field="otherFindings" />
      </Card>
      <Card icon="clipboard-check-outline" title={t('forms.section.outcome')}>
        <ChoiceQuestion
          field="conclusion"
          stacked
          tones={{ suspected_cca: 'danger' }}
        />
        <FollowUpQuestion />
      </Card>
      <VisitActions />
    </FormScreen>
  );
}
