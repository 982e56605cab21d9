import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { View } from 'react-native';
import { IconDisc, Pill, Tappable, Text } from '../../components/index.js';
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

const FIGURES = { M: 'human-male', F: 'human-female' };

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
        tw`flex-row items-center gap-3 rounded-xl p-3`,
        suspected && { borderColor: colors.error },
      ]}
    >
      <IconDisc
        name={FIGURES[person.sex]}
        tone={suspected ? 'danger' : 'info'}
      />
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1`}>
        <View style={tw`max-w-full grow`}>
          <Text variant="strong">{fullName(person)}</Text>
          <Text variant="small" color="muted">
            {person.programId} · {born}
          </Text>
          <Text variant="small" color="muted">
            {person.village} · {person.district}
          </Text>
        </View>
        <View
          style={tw`max-w-full grow flex-row flex-wrap justify-end gap-1.5`}
        >
          <SyncPill state={person.syncState} />
          {!(suspected && nextStep === 'done') && (
            <Pill
              {...STEP_LOOKS[nextStep]}
              label={words.t(`home.step.${nextStep}`)}
            />
          )}
          {suspected && <SuspectedPill />}
        </View>
      </View>
    </Tappable>
  );
}, isEqual);
