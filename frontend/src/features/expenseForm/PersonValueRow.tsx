import type { Person } from '@tallygrove/core/api/groupSchemas';
import { memo, type ReactNode, type RefObject, useState } from 'react';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getRemovalLabel } from '../../components/personNames';
import { FONT_FAMILIES, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { BareInput } from '../../ui/BareInput';
import { FieldError, useFieldStyles } from '../../ui/Field';
import { Column, isShortText, Row, WRAPPING_FILL_STYLE } from '../../ui/layout';
import { RowText } from '../../ui/RowText';
import { PersonAmountText } from './PersonAmountText';

const CHARACTER_WIDTH = 10;
/** A field that leaves a long name and its avatar less than this wraps below them. */
const MIN_PERSON_WIDTH = 165;

interface PersonValueRowProps {
  person: Person;
  name: string;
  /** Spoken before the name, such as "Percent". */
  fieldLabel: string;
  text: string;
  placeholder: string;
  /** The field is at least this wide, and grows with `text`. */
  minCharacterCount: number;
  /** A currency sign, `%` or `×`. */
  unit: string;
  error: string | undefined;
  showsAmount: boolean;
  inputRef: RefObject<TextInput | null>;
  /** Undefined for the last row. */
  nextInputRef: RefObject<TextInput | null> | undefined;
  onChangeText: (personId: string, text: string) => void;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  person: { ...WRAPPING_FILL_STYLE, gap: 12 },
  name: { flexShrink: 1 },
  frame: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingRight: 12,
  },
  input: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    textAlign: 'right',
    fontFamily: FONT_FAMILIES.heading,
    fontVariant: ['tabular-nums'],
  },
});

export const PersonValueRow = memo(function PersonValueRow({
  person,
  name,
  fieldLabel,
  text,
  placeholder,
  minCharacterCount,
  unit,
  error,
  showsAmount,
  inputRef,
  nextInputRef,
  onChangeText,
}: PersonValueRowProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const width = Math.max(minCharacterCount, text.length) * CHARACTER_WIDTH * fontScale + SPACING.sm;

  const flexBasis = isShortText(name) ? 'auto' : MIN_PERSON_WIDTH * fontScale;

  const field = (
    <View
      style={[
        fieldStyles.frame,
        styles.frame,
        isFocused && fieldStyles.focused,
        Boolean(error) && fieldStyles.invalid,
      ]}
    >
      <BareInput
        ref={inputRef}
        aria-label={`${fieldLabel}: ${name}`}
        value={text}
        placeholder={placeholder}
        inputMode="decimal"
        autoComplete="off"
        returnKeyType={nextInputRef ? 'next' : 'done'}
        submitBehavior={nextInputRef ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => nextInputRef?.current?.focus()}
        selectTextOnFocus
        onChangeText={(nextText) => onChangeText(person.id, nextText)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { width }]}
      />
      <View aria-hidden>
        <AppText variant="chip" color="secondaryText">
          {unit}
        </AppText>
      </View>
    </View>
  );
  return (
    <Column gap="xs" style={styles.row}>
      <Row wraps justify="flex-end">
        <Row style={[styles.person, { flexBasis }]}>
          <PersonAvatar person={person} size={32} />
          <Column style={styles.name}>
            <RowText title={name} subtitle={getRemovalLabel(person)} />
            {showsAmount && (
              <PersonAmountText personId={person.id} variant="caption" color="secondaryText" />
            )}
          </Column>
        </Row>
        {field}
      </Row>
      <FieldError message={error} />
    </Column>
  );
});
