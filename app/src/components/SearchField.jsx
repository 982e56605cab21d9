import { useTranslation } from 'react-i18next';
import { IconButton } from './Button.jsx';
import { TextField } from './TextField.jsx';

/** Its `label` is only spoken. */
export function SearchField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      icon="magnify"
      enterKeyHint="search"
      autoCapitalize="none"
      right={
        !!props.value && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
