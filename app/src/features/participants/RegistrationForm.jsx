import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasProblems } from '../../../../protocol/problems.js';
import {
  Button,
  Card,
  DATE_KEYPAD,
  ListRow,
  Screen,
} from '../../components/index.js';
import { tw } from '../../theme/index.js';
import { fullName } from '../../utils/describeRecord.js';
import { BelowTheFold } from '../forms/BelowTheFold.jsx';
import { AlreadyHere } from './AlreadyHere.jsx';
import { BirthDateEcho } from './BirthDateEcho.jsx';
import { PersonStrip } from './PersonStrip.jsx';
import { PlaceFields } from './PlaceFields.jsx';
import { ConsentField, SexField, TypedField } from './registrationFields.jsx';
import { useNextKey } from './useNextKey.js';
import { useRegistration } from './useRegistration.js';

const DIGITS = { inputMode: 'numeric' };

export function RegistrationForm({ formKey, form, person }) {
  const { t } = useTranslation();
  const registration = useRegistration(formKey, form);
  const { anchor, texts, change, idHolder, known } = registration;
  const nextKey = useNextKey();
  const [asksNationalId, setAsksNationalId] = useState(form.isNew);

  const stateOf = field => ({
    field,
    value: texts[field],
    problem: form.problems[field],
    onChange: change,
  });
  const textField = (field, input, below) => (
    <View {...anchor(field)} style={tw`gap-1`}>
      <TypedField {...stateOf(field)} nextKey={nextKey} {...input} />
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
          <SexField {...stateOf('sex')} />
        </View>
        {textField(
          'birthDate',
          { ...DATE_KEYPAD, placeholder: t('participants.dayPattern') },
          <BirthDateEcho typed={texts.birthDate ?? ''} />,
        )}
      </Card>

      <BelowTheFold atOnce={hasProblems(form.problems)}>
        <Card icon="map-marker-outline" title={t('participants.contact')}>
          <PlaceFields {...{ texts, textField }} onPick={change} />
          {textField('phone', { inputMode: 'tel', required: false })}
        </Card>

        <Card>
          <View {...anchor('consentGiven')}>
            <ConsentField {...stateOf('consentGiven')} />
          </View>
        </Card>
      </BelowTheFold>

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
