import {useField, useFormikContext} from 'formik';
import {useEffect, useRef} from 'react';
import type {ComponentRef, ReactNode} from 'react';
import {View} from 'react-native';
import type {TextInputProps} from 'react-native';
import UiTextField from 'react-native-ui-lib/textField';
import {BUTTON_HEIGHT, CARD_PADDING} from '../../helpers/theme/metrics';
import {FONT_FAMILIES, TEXT_VARIANTS} from '../../helpers/theme/typography';
import {createStyleHook, useTheme} from '../../helpers/theme/useTheme';
import {SectionTitle} from '../SectionTitle';
import {Text} from '../Text';

interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoCapitalize' | 'autoCorrect' | 'enterKeyHint'
> {
  /** The key of the enclosing Formik form's value. */
  name: string;
  label: string;
}

/** A labelled input. Its error shows once it has text or the form was submitted. */
export function TextField({
  name,
  label,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [{value}, {error, touched}, {setValue}] = useField<string>(name);
  const {colors} = useTheme();
  const styles = useStyles();
  const hasError = error !== undefined && (touched || value.trim() !== '');

  // Focusing scrolls the field and its error into view after a rejected submit.
  const input = useRef<ComponentRef<typeof UiTextField>>(null);
  const {submitCount} = useFormikContext();
  useEffect(() => {
    if (hasError && submitCount > 0) {
      input.current?.focus();
    }
  }, [hasError, submitCount]);

  return (
    <View>
      <SectionTitle title={label} />
      <UiTextField
        {...inputProps}
        ref={input}
        aria-label={label}
        accessibilityHint={hasError ? error : undefined}
        allowFontScaling={false}
        innerFlexBehavior
        value={value}
        onChangeText={setValue}
        color={colors.text}
        placeholderTextColor={colors.textMuted}
        style={styles.input}
        fieldStyle={styles.field}
        dynamicFieldStyle={({isFocused}: {isFocused: boolean}) => [
          isFocused && styles.focusedField,
          hasError && styles.invalidField,
        ]}
      />
      {hasError && (
        <Text
          role="alert"
          aria-live="polite"
          variant="detail"
          color="destructive"
          style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors, fontScale}) => ({
  field: {
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: 18,
    paddingHorizontal: CARD_PADDING,
    backgroundColor: colors.surface,
  },
  focusedField: {borderColor: colors.text},
  invalidField: {borderColor: colors.destructive},
  input: {
    minHeight: BUTTON_HEIGHT,
    fontFamily: FONT_FAMILIES.regular,
    fontSize:
      TEXT_VARIANTS.body.fontSize *
      Math.min(fontScale, TEXT_VARIANTS.body.maxFontScale),
  },
  error: {paddingTop: 6, paddingHorizontal: 4},
}));
