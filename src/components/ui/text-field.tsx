import { useState, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { usePalette } from "@/styles/palette";
import { plainStyles } from "@/styles/plain-styles";
import { useScheme } from "@/styles/scheme";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/styles/tokens";
import { typography } from "@/styles/typography";
import { Alert } from "./alert";
import { Section } from "./section";
import { Text } from "./text";

interface InputProps extends Omit<TextInputProps, "defaultValue"> {
  /** Required: a phone puts an uncontrolled input back to its first text when the theme changes. */
  value: string;
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Input({ label, error, style, ...rest }: InputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={error !== undefined}
      keyboardAppearance={useScheme()}
      placeholderTextColor={usePalette().soft}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        rest.multiline && styles.multiline,
        isFocused && styles.focused,
        error !== undefined && styles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}

export interface TextFieldProps extends InputProps {
  counter?: string;
}

export function TextField({ counter, ...input }: TextFieldProps) {
  const { label, error } = input;
  const aside = counter !== undefined && (
    <Text size="caption" tone={error ? "danger" : "soft"}>
      {counter}
    </Text>
  );
  return (
    <Section label={label} aside={aside}>
      <Input {...input} />
      {error !== undefined && <Alert message={error} />}
    </Section>
  );
}

const PADDING = { vertical: 10, horizontal: SPACE.md };

const useStyles = plainStyles((colors) => {
  // A line height would push a single line off centre on iOS.
  const { lineHeight, ...font } = typography("input");
  return {
    input: {
      ...font,
      minHeight: TOUCH_TARGET,
      minWidth: 0,
      paddingVertical: PADDING.vertical,
      paddingHorizontal: PADDING.horizontal,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.edge,
      backgroundColor: colors.card,
      color: colors.ink,
    },
    multiline: { lineHeight, minHeight: 66, maxHeight: 240, textAlignVertical: "top" },
    focused: {
      paddingVertical: PADDING.vertical - 1,
      paddingHorizontal: PADDING.horizontal - 1,
      borderWidth: 2,
      borderColor: colors.brand,
    },
    invalid: { borderColor: colors.danger },
  };
});
