import { bangkokDay } from '../../../../protocol/dates.js';
import { isEditable } from '../../../../protocol/formStatus.js';
import { isSuspected } from '../../../../protocol/visitAnswers.js';
import {
  Banner,
  Button,
  Card,
  FactGrid,
  Screen,
  Tile,
  TileRow,
} from '../../components/index.js';
import { tw } from '../../theme/index.js';
import { describeField, describeValue } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';
import { useSecondVisitQuestion } from '../forms/useSecondVisitQuestion.js';
import { OpenSyncButton } from '../sync/OpenSyncButton.jsx';
import { PersonStrip } from './PersonStrip.jsx';
import { StatusPill, SyncPill } from './pills.jsx';
import { PersonPending, usePerson } from './usePerson.jsx';
import { VisitList } from './VisitList.jsx';

const FACTS = ['birthDate', 'sex', 'village', 'district', 'province', 'phone'];

function Alerts({ person }) {
  const words = useWords();
  const { t } = words;
  const suspected = person.visits.find(isSuspected);
  const hasConflict = [person, person.baseline, ...person.visits].some(
    record => record?.syncState === 'conflict',
  );
  return (
    <>
      {suspected && (
        <Banner
          tone="danger"
          title={describeValue('conclusion', suspected, words)}
          text={['followUp', 'examDate']
            .map(field => describeValue(field, suspected, words))
            .join(' · ')}
        />
      )}
      {hasConflict && (
        <Banner tone="warning" text={t('participants.inConflict')}>
          <OpenSyncButton />
        </Banner>
      )}
    </>
  );
}

export default function ParticipantDetailScreen({ route, navigation }) {
  const words = useWords();
  const { t } = words;
  const mayHaveVisit = useSecondVisitQuestion();
  const lookup = usePerson(route.params.participantId);
  const person = lookup.data;
  if (!person) return <PersonPending {...lookup} />;

  const { baseline, visits } = person;
  const go = (screen, params) =>
    navigation.navigate(screen, { participantId: person.id, ...params });
  const openVisit = visit => go('UltrasoundForm', { formId: visit.id });
  async function newVisit() {
    const examDate = bangkokDay(Date.now());
    if (await mayHaveVisit(person, { examDate })) go('UltrasoundForm');
  }
  const unfinished = visits.find(isEditable);
  const [latest] = visits;

  return (
    <Screen
      top={
        <PersonStrip
          person={person}
          right={<SyncPill state={person.syncState} />}
        />
      }
      footer={
        <Button
          icon="qrcode-scan"
          kind={person.nextStep === 'done' ? 'primary' : 'secondary'}
          label={t('participants.scanNext')}
          onPress={() => navigation.replace('Scan')}
        />
      }
    >
      <Alerts person={person} />
      <TileRow>
        <Tile
          icon="clipboard-text"
          tone="accent"
          label={t('participants.baseline')}
          detail={!baseline && t('participants.notStarted')}
          onPress={() => go('BaselineForm')}
        >
          {baseline && <StatusPill status={baseline.status} />}
        </Tile>
        {unfinished ? (
          <Tile
            icon="radar"
            label={t('participants.continueVisit')}
            onPress={() => openVisit(unfinished)}
          >
            <StatusPill status={unfinished.status} />
          </Tile>
        ) : (
          <Tile
            icon="radar"
            label={t('participants.newVisit')}
            detail={
              latest
                ? t('participants.lastVisit', {
                    day: describeValue('examDate', latest, words),
                  })
                : t('participants.neverExamined')
            }
            onPress={newVisit}
          />
        )}
      </TileRow>

      <Card
        title={t('participants.details')}
        style={tw`gap-1 pt-2`}
        right={
          <Button
            kind="plain"
            icon="pencil"
            label={t('common.edit')}
            onPress={() => go('ParticipantForm')}
            style={tw`-mr-3`}
          />
        }
      >
        <FactGrid
          facts={FACTS.map(field => ({
            ...describeField(field, person, words),
            ...(!person[field] && { value: null }),
          }))}
        />
      </Card>

      <VisitList
        person={person}
        onOpen={openVisit}
        onImages={visit => go('Images', { visitId: visit.id })}
      >
        {unfinished && (
          <Button
            kind="secondary"
            icon="plus"
            label={t('participants.newVisit')}
            onPress={newVisit}
          />
        )}
      </VisitList>
    </Screen>
  );
}
