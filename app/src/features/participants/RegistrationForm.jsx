import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  Choice,
  ChoiceRow,
  DATE_KEYPAD,
  Field,
  ListRow,
  Screen,
  TextField,
} from '../../components/index.js';
import { tw } from '../../theme/index.js';
import {
  answerOptions,
  fieldLabel,
  fullName,
} from '../../utils/describeRecord.js';
import { useWords } from '../../utils/useWords.js';
import { AlreadyHere } from './AlreadyHere.jsx';
import { BirthDateEcho } from './BirthDateEcho.jsx';
import { PersonStrip } from './PersonStrip.jsx';
import { PlaceFields } from './PlaceFields.jsx';
import { useNextKey } from './useNextKey.js';
import { useRegistration } from './useRegistration.js';

const DIGITS = { inputMode: 'numeric' };

export function RegistrationForm({ formKey, form, person }) {
  const words = useWords();
  const { t } = words;
  const registration = useRegistration(formKey, form);
  const { anchor, change, idHolder, known } = registration;
  const { texts, problems } = form;
  const nextKey = useNextKey();
  const [asksNationalId, setAsksNationalId] = useState(form.isNew);

  const common = field => ({
    label: fieldLabel(field, words),
    error: problems[field] && t(`problems.${problems[field]}`),
    required: true,
  });
  const textField = (field, input, below) => (
    <View {...anchor(field)} style={tw`gap-1`}>
      <TextField
        {...common(field)}
        {...nextKey(field)}
        value={texts[field]}
        onChangeText={text => change({ [field]: text })}
        {...input}
      />
      {below}
    </View>
  );

  return (
    <Screen
      scrollRef={registration.scrollRef}
      top={person && <PersonStrip person={person} />}
      footer={
        <Button
          icon="check"
          label={t('common.save')}
          onPress={registration.save}
        />
      }
    >
      <Card
        icon="card-account-details-outline"
        title={t('participants.identity')}
      >
        {textField(
          'programId',
          DIGITS,
          idHolder && (
            <ListRow
              icon="account"
              label={fullName(idHolder)}
              detail={t('participants.openRecord')}
              onPress={() => registration.open(idHolder.id)}
            />
          ),
        )}
        {asksNationalId ? (
          textField('nationalId', {
            ...DIGITS,
            required: form.isNew,
            value: registration.nationalId,
            onChangeText: registration.changeNationalId,
          })
        ) : (
          <Button
            kind="plain"
            label={t('participants.correctNationalId')}
            onPress={() => setAsksNationalId(true)}
          />
        )}
        {textField('firstName')}
        {textField('lastName')}
        <View {...anchor('sex')}>
          <ChoiceRow
            {...common('sex')}
            options={answerOptions('sex', words)}
            value={texts.sex}
            onChange={sex => change({ sex })}
          />
        </View>
        {textField(
          'birthDate',
          { ...DATE_KEYPAD, placeholder: t('participants.dayPattern') },
          <BirthDateEcho typed={texts.birthDate ?? ''} />,
        )}
      </Card>

      <Card icon="map-marker-outline" title={t('participants.contact')}>
        <PlaceFields {...{ texts, textField }} onPick={change} />
        {textField('phone', { inputMode: 'tel', required: false })}
      </Card>

      <Card>
        <View {...anchor('consentGiven')}>
          <Field {...common('consentGiven')}>
            <Choice
              role="checkbox"
              label={t('participants.consent')}
              checked={texts.consentGiven}
              invalid={Boolean(problems.consentGiven)}
              onPress={() => change({ consentGiven: !texts.consentGiven })}
            />
          </Field>
        </View>
      </Card>

      {known && (
        <AlreadyHere
          {...known}
          onOpen={registration.open}
          onDismiss={registration.dismissKnown}
        />
      )}
    </Screen>
  );
}
