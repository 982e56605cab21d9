import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, Pill, Screen, Text } from '../../components/index.js';
import { tw } from '../../theme/index.js';
import { fieldLabel } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';
import { PersonStrip } from '../participants/PersonStrip.jsx';
import { Comparison, RecordFacts } from './Copies.jsx';
import { ReopenQuestion } from './ReopenQuestion.jsx';
import { disputesSuspicion } from './suspicion.js';
import { useWaysOut } from './useWaysOut.js';
import { causeKey, storyKey } from './wording.js';

// In the order of the columns above them.
const KEEPING = ['keep_local', 'keep_server'];
const ADVICE = 'wait_for_supervisor';

function Cause({ problem }) {
  const words = useWords();
  const { t } = words;
  const atFields = Object.entries(problem.fields ?? {}).map(([field, code]) => {
    const advice = t([`problems.${code}`, 'problems.invalid']);
    const label = fieldLabel(field, words);
    // A field that no form shows has only its name in the code.
    return label === field ? null : `${label}: ${advice}`;
  });
  const alarm = problem.differentPeople
    ? 'differentPeople'
    : disputesSuspicion(problem) && 'suspicion';
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {t(causeKey(problem))}
        </Text>
        <Text variant="smallLabel" color="muted">
          {t(`fields.type.${problem.type}`)}
        </Text>
        {!alarm && (
          <Text variant="small" color="muted">
            {t(storyKey(problem))}
          </Text>
        )}
      </View>
      {alarm && (
        <Banner
          tone="danger"
          title={t(`sync.${alarm}.title`)}
          text={t(`sync.${alarm}.text`)}
        />
      )}
      {atFields.filter(Boolean).map(text => (
        <Banner key={text} tone="warning" text={text} />
      ))}
      {problem.waysOut.includes(ADVICE) && (
        <Banner text={t(`sync.way.${ADVICE}`)} />
      )}
    </>
  );
}

function Ways({ problem, take }) {
  const { t } = useWords();
  const [saysSamePerson, setSaysSamePerson] = useState(false);
  const ways = problem.waysOut.filter(way => way !== ADVICE);
  const pair = ways.includes('keep_local') ? KEEPING : [];
  const hidesPair = problem.differentPeople && !saysSamePerson;
  const leads = pair.length === 0 || problem.differentPeople;
  const button = (way, kind, style) => (
    <Button
      key={way}
      kind={kind}
      label={t(`sync.way.${way}`)}
      onPress={() => take(way)}
      style={style}
    />
  );
  const kindOf = (way, place) => {
    if (way === 'drop') return 'plainDanger';
    return leads && place === 0 && way !== 'keep_server'
      ? 'primary'
      : 'secondary';
  };
  const others = ways
    .filter(way => !pair.includes(way))
    .map((way, place) => button(way, kindOf(way, place)));
  return (
    <>
      {leads && others}
      {pair.length > 0 && hidesPair && (
        <Button
          kind="plain"
          label={t('sync.differentPeople.merge')}
          onPress={() => setSaysSamePerson(true)}
        />
      )}
      {pair.length > 0 && !hidesPair && (
        <View style={tw`flex-row gap-2`}>
          {pair.map(way =>
            button(way, leads ? 'secondary' : 'primary', tw`flex-1 px-1`),
          )}
        </View>
      )}
      {!leads && others}
    </>
  );
}

export function ProblemView({ problem, left, onUpload, onSkip }) {
  const { t } = useWords();
  const { take, settle } = useWaysOut(problem, onUpload);
  const [reopening, setReopening] = useState(false);
  const { person, server, type, local } = problem;
  return (
    <Screen
      top={
        person && (
          <PersonStrip
            person={person}
            right={left > 1 && <Pill label={t('sync.left', { count: left })} />}
          />
        )
      }
      footer={
        <Ways
          problem={problem}
          take={way => (way === 'reopen' ? setReopening(true) : take(way))}
        />
      }
    >
      <Cause problem={problem} />
      {server ? (
        <Comparison problem={problem} />
      ) : (
        <RecordFacts title={t('sync.ourCopy')} type={type} record={local} />
      )}
      {onSkip && (
        <Button kind="plain" label={t('sync.skip')} onPress={onSkip} />
      )}
      {reopening && (
        <ReopenQuestion
          onDismiss={() => setReopening(false)}
          onReopen={reason => {
            setReopening(false);
            return settle('reopen', { reason });
          }}
        />
      )}
    </Screen>
  );
}
