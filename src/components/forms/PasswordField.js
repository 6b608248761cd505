import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../common/IconButton.js';
import TextField from './TextField.js';

export default function PasswordField({ isNew, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          size={20}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -12 } });
