import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { Button, TextField } from '../../../components';
import { emailRule, REQUIRED_MESSAGE } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { getRequestErrorMessage, requestCode, type CodeRequest } from '../services/signIn';
import { StepHeading } from './StepHeading';

const emailSchema = object({ email: emailRule.required(REQUIRED_MESSAGE) });

export function EmailStep({
  initialEmail,
  onRequested,
}: {
  initialEmail: string;
  onRequested: (request: CodeRequest) => void;
}) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(emailSchema),
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    try {
      onRequested(await requestCode(firebase, email));
    } catch (error) {
      setError('email', { message: getRequestErrorMessage(error) });
    }
  });

  return (
    <>
      <StepHeading title={t('auth.emailTitle')} hint={t('auth.emailHint')} />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('auth.emailLabel')}
        placeholder="shop@example.com"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => void submitEmail()}
      />
      <Button label={t('auth.sendCode')} isBusy={formState.isSubmitting} onPress={submitEmail} />
    </>
  );
}
