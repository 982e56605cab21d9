import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { parseQrPayload } from '../../../../protocol/identifiers.js';
import {
  Banner,
  Button,
  Dialog,
  IconButton,
  Text,
  TightText,
  useCovered,
} from '../../components/index.js';
import QrCamera from '../../device/QrCamera';
import { useAction, usePhone } from '../../hooks/index.js';
import { DARK, tw, useTheme } from '../../theme/index.js';
import { ManualEntry } from './ManualEntry.jsx';

const WRONG_CODE_MS = 3000;

function TopBar({ hint, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        tw`flex-row items-center gap-2 pb-3 pl-3 pr-15`,
        { paddingTop: top + 12, backgroundColor: colors.backdrop },
      ]}
    >
      <IconButton
        icon="close"
        color="onFill"
        label={t('common.close')}
        onPress={onClose}
        style={tw`border border-white/40 bg-black/40`}
      />
      <TightText>
        <View style={tw`flex-1 items-center`}>
          <Text role="heading" variant="heading" color="onFill">
            {t('scan.title')}
          </Text>
          <Text variant="small" color="onFill" style={tw`text-center`}>
            {hint}
          </Text>
        </View>
      </TightText>
    </View>
  );
}

function Viewfinder({ isWrong }) {
  const { t } = useTranslation();
  return (
    <View style={tw`min-h-60 flex-1 items-center justify-center`}>
      <View
        style={[
          tw`h-56 w-56 rounded-3xl border-4`,
          // It must show on a white form, as well as in a dim room.
          { borderColor: tw.color(isWrong ? 'red-500' : 'blue-500') },
        ]}
      />
      {isWrong && (
        <Banner
          tone="danger"
          text={t('scan.notParticipant')}
          style={tw`absolute inset-x-0 bottom-0`}
        />
      )}
    </View>
  );
}

export default function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  const { styles } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { participants } = usePhone();
  const covered = useCovered();
  const isInView = useIsFocused() && !covered;
  const [isTyping, setTyping] = useState(false);
  const [trouble, setTrouble] = useState(null);
  const [unknownId, setUnknownId] = useState(null);
  const [wrongCode, setWrongCode] = useState(null);
  // The camera reports a code again and again, faster than the screen can close.
  const hasLeft = useRef(false);

  useEffect(() => {
    const timer = setTimeout(() => setWrongCode(null), WRONG_CODE_MS);
    return () => clearTimeout(timer);
  }, [wrongCode]);

  function leaveFor(screen, params) {
    if (hasLeft.current || !navigation.isFocused()) return;
    hasLeft.current = true;
    navigation.replace(screen, params);
  }

  const [lookUp] = useAction(async programId => {
    const participantId = await participants.idOf(programId);
    if (participantId) leaveFor('ParticipantDetail', { participantId });
    else setUnknownId(programId);
  });

  function readCode(payload) {
    const { value } = parseQrPayload(payload);
    setWrongCode(value ? null : { seenAt: Date.now() });
    if (value) lookUp(value);
  }

  function switchEntry() {
    setTrouble(null);
    setTyping(!isTyping);
  }

  return (
    <View style={DARK.styles.page}>
      {isInView && <StatusBar barStyle="light-content" />}
      {!isTyping && (
        <QrCamera
          active={isInView && !unknownId}
          onCode={readCode}
          onUnavailable={reason => {
            setTrouble(reason);
            setTyping(true);
          }}
          style={tw`absolute inset-0`}
        />
      )}
      <TopBar
        hint={t(isTyping ? 'scan.typeHint' : 'scan.hint')}
        onClose={navigation.goBack}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          tw`grow justify-between gap-3 p-4`,
          { paddingBottom: bottom + 16 },
        ]}
      >
        {isTyping ? (
          <ManualEntry trouble={trouble} onId={lookUp} />
        ) : (
          <Viewfinder isWrong={Boolean(wrongCode)} />
        )}
        <Button
          kind="secondary"
          icon={isTyping ? 'camera' : 'keyboard-outline'}
          label={t(isTyping ? 'scan.useCamera' : 'scan.typeId')}
          onPress={switchEntry}
        />
      </ScrollView>

      {unknownId && (
        <Dialog
          icon="account-question"
          title={t('scan.unknownTitle', { id: unknownId })}
          text={t('scan.unknownText')}
          actions={[
            {
              label: t('scan.register'),
              onPress: () =>
                leaveFor('ParticipantForm', { programId: unknownId }),
            },
          ]}
          onDismiss={() => setUnknownId(null)}
        />
      )}
    </View>
  );
}
