import { memo } from 'react';
import { View } from 'react-native';
import {
  Icon,
  IconDisc,
  Pill,
  Tappable,
  Text,
} from '../../components/index.js';
import { tw, useTheme } from '../../theme/index.js';
import { describeValue, fullName } from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';
import { SuspectedPill, SyncPill } from '../participants/pills.jsx';

const STEP_LOOKS = {
  baseline: { tone: 'info', icon: 'arrow-right' },
  ultrasound: { tone: 'info', icon: 'arrow-right' },
  finish_baseline: { tone: 'warning', icon: 'pencil' },
  finish_visit: { tone: 'warning', icon: 'pencil' },
  done: { tone: 'success', icon: 'check' },
};

/** The birth date and village tell namesakes apart. */
export const PersonRow = memo(function Row({ person, onOpen }) {
  const words = useWords();
  const { styles, colors } = useTheme();
  const { suspected, nextStep } = person;
  const born = words.t('home.born', {
    day: describeValue('birthDate', person, words),
  });
  return (
    <Tappable
      onPress={() => onOpen(person.id)}
      style={[
        styles.card,
        tw`flex-row items-center gap-3 py-3 pl-3 pr-1`,
        suspected && { borderColor: colors.error },
      ]}
    >
      <IconDisc name="account" tone={suspected ? 'danger' : 'info'} />
      <View style={tw`flex-1`}>
        <Text variant="label">{fullName(person)}</Text>
        <Text variant="small" color="muted">
          {person.programId} · {born}
        </Text>
        <Text variant="small" color="muted">
          {person.village} · {person.district}
        </Text>
        <View style={tw`mt-1 flex-row flex-wrap gap-1.5`}>
          {suspected && <SuspectedPill />}
          {!(suspected && nextStep === 'done') && (
            <Pill
              {...STEP_LOOKS[nextStep]}
              label={words.t(`home.step.${nextStep}`)}
            />
          )}
          <SyncPill state={person.syncState} />
        </View>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Tappable>
  );
});
