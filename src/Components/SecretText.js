import React from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, spacing } from '../theme';
import AppText from './AppText';

// Colouring a certificate would take thousands of text nodes.
const MAX_COLORED_LENGTH = 512;
const CHARACTER_RUN = /\d+|[!-/:-@[-`{-~]+|[^!-@[-`{-~]+/g;

function getRunColor(run) {
  if (/^\d/.test(run)) {
    return 'secretDigit';
  }
  return /^[!-/:-@[-`{-~]/.test(run) ? 'secretSymbol' : 'text';
}

/** A revealed value, with digits and symbols in their own colours. */
function SecretText({ label, value }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {Boolean(label) && (
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      <AppText variant="mono" android_hyphenationFrequency="none">
        {value.length > MAX_COLORED_LENGTH
          ? value
          : value.match(CHARACTER_RUN).map((run, index) => (
              <AppText key={index} variant="mono" color={getRunColor(run)}>
                {run}
              </AppText>
            ))}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.icon,
    backgroundColor: colors.fill,
  },
}));

export default SecretText;
