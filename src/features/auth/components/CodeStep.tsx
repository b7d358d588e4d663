import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, FieldError, Text, Touchable, useBackHandler } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useSession } from '../../session';
import {
  CODE_LENGTH,
  getRequestErrorMessage,
  requestCode,
  submitCode,
  type CodeRequest,
} from '../services/signIn';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  request: CodeRequest;
  onRequested: (request: CodeRequest) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ request, onRequested, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  useBackHandler(onChangeEmail);
  const { firebase } = useServices();
  const session = useSession();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);

  async function verifyCode(enteredCode: string) {
    setIsVerifying(true);
    setError(await submitCode(firebase, session, request.email, enteredCode));
    setIsVerifying(false);
  }

  function handleCodeChange(enteredCode: string) {
    // A seventh digit leaves the code unchanged, and must not consume another attempt.
    if (isVerifying || enteredCode === code) return;
    setCode(enteredCode);
    setError(undefined);
    if (enteredCode.length === CODE_LENGTH) void verifyCode(enteredCode);
  }

  async function resendCode() {
    try {
      onRequested(await requestCode(firebase, request.email));
    } catch (requestError) {
      setError(getRequestErrorMessage(requestError));
    }
  }

  return (
    <>
      <StepHeading
        title={t('auth.codeTitle')}
        hint={t(request.wasSent ? 'auth.codeSent' : 'auth.codeSentEarlier', { email: request.email })}
      >
        <Touchable hitSlop={14} onPress={onChangeEmail} style={styles.link}>
          <Text variant="labelStrong" color="primaryText">
            {t('auth.changeEmail')}
          </Text>
        </Touchable>
      </StepHeading>
      <Column gap="sm">
        <CodeInput value={code} hasError={error !== undefined} onChange={handleCodeChange} />
        <FieldError error={error} />
      </Column>
      <Button label={t('auth.signIn')} isBusy={isVerifying} onPress={() => verifyCode(code)} />
      <ResendButton canResendAt={request.canResendAt} onPress={resendCode} />
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
