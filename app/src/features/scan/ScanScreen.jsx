import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { parseQrPayload } from '../../../../protocol/identifiers.js';
import { Button, Dialog, useCovered } from '../../components/index.js';
import QrCamera from '../../device/QrCamera';
import { useAction, usePhone } from '../../hooks/index.js';
import { DARK, tw, useTheme } from '../../theme/index.js';
import { ManualEntry } from './ManualEntry.jsx';
import { TopBar } from './TopBar.jsx';
import { Viewfinder } from './Viewfinder.jsx';

const WRONG_CODE_MS = 3000;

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
