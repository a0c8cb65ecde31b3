import type { TextFieldProps } from '@/components/ui/TextField';

type Props = Partial<TextFieldProps>;

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** How each kind of field sets up the keyboard and the password manager. */
export const fieldProps = {
  name: { icon: 'person-outline', autoComplete: 'name', autoCapitalize: 'words' },
  identifier: { ...verbatim, icon: 'mail-outline', autoComplete: 'username', inputMode: 'email' },
  password: { ...verbatim, icon: 'lock-closed-outline', autoComplete: 'current-password', secureTextEntry: true },
  newPassword: { ...verbatim, icon: 'lock-closed-outline', autoComplete: 'new-password', secureTextEntry: true },
  code: { icon: 'keypad-outline', autoComplete: 'one-time-code', inputMode: 'numeric' },
  next: { returnKeyType: 'next', submitBehavior: 'submit' },
} as const satisfies Record<string, Props>;
