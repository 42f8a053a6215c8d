import { ONE_TIME_CODE_LENGTH } from '@leeway/domain';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { createStylesHook } from '../../../theme/createStylesHook';

const LABEL = `${ONE_TIME_CODE_LENGTH}-digit code`;
const WHOLE_CODE_PATTERN = new RegExp(`\\d{${ONE_TIME_CODE_LENGTH}}`);

/**
 * text is typed digits, a pasted code with separators, or a pasted sentence that holds the code.
 * A whole code that is pasted after previousValue replaces it.
 */
function extractCode(text, previousValue) {
  const appendedText = text.startsWith(previousValue) ? text.slice(previousValue.length) : text;
  const wholeCode = appendedText.match(WHOLE_CODE_PATTERN)?.[0];
  return wholeCode ?? text.replace(/\D/g, '').slice(0, ONE_TIME_CODE_LENGTH);
}

/** One input covers the digit boxes, so paste, autofill and screen readers see a single field. */
export function CodeField({ value, error, onChange }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textBody">
        {LABEL}
      </AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: ONE_TIME_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === value.length && styles.activeBox,
                error && styles.invalidBox,
              ]}
            >
              <AppText variant="headline">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel={LABEL}
          value={value}
          onChangeText={(text) => onChange(extractCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          style={styles.input}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
  },
  activeBox: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  invalidBox: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.transparent,
  },
}));
