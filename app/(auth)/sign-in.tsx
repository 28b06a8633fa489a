import { loginSchema } from '@rumbu/contract/api/auth';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AuthScreen } from '@/components/auth/auth-screen';
import { CodeStep, type EmailChallenge } from '@/components/auth/code-step';
import { SubmitButton } from '@/components/common/submit-button';
import { Wordmark } from '@/components/common/wordmark';
import { Banner, Button, EmailField, PasswordField, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useSession } from '@/contexts/session';
import { startSignIn } from '@/services/auth';

export default function SignInScreen(): ReactNode {
  const { signOutReason } = useSession();
  const passwordRef = useRef<TextInput>(null);
  const [challenge, setChallenge] = useState<EmailChallenge | null>(null);
  const form = useSchemaForm({
    schema: loginSchema,
    initialValues: { email: '', password: '' },
    onSubmit: async (values) =>
      setChallenge({ ...(await startSignIn(values)), email: values.email }),
  });

  if (challenge) return <CodeStep challenge={challenge} onBack={() => setChallenge(null)} />;
  return (
    <AuthScreen
      graphic={<Wordmark size="large" />}
      title="Welcome"
      message="Sign in to see and grow your pension."
    >
      {signOutReason !== null && <Banner tone="warning" message={signOutReason} />}
      <EmailField
        label="Email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...form.bindField('email')}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...form.bindField('password')}
      />
      <Button
        label="Forgot password?"
        variant="text"
        style={styles.forgotPassword}
        onPress={() => router.push('/forgot-password')}
      />
      <SubmitButton form={form} label="Sign in" size="large" />
      <Button
        label="Create an account"
        variant="outline"
        onPress={() => router.push('/register')}
      />
      <View style={styles.activation}>
        <Text variant="caption" tone="muted" align="center">
          Enrolled by an agent, or invited by email?
        </Text>
        <Button
          label="Activate your account"
          variant="text"
          onPress={() => router.push('/activate')}
        />
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACE[3] },
  activation: { marginTop: SPACE[2] },
});
