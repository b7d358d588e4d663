import { useState } from 'react';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { WelcomeLayout } from '../components/WelcomeLayout';
import type { CodeRequest } from '../services/signIn';

export function SignInScreen() {
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const [previousEmail, setPreviousEmail] = useState('');

  return (
    <WelcomeLayout>
      {request ? (
        <CodeStep
          key={request.canResendAt}
          request={request}
          onRequested={setRequest}
          onChangeEmail={() => {
            setPreviousEmail(request.email);
            setRequest(null);
          }}
        />
      ) : (
        <EmailStep initialEmail={previousEmail} onRequested={setRequest} />
      )}
    </WelcomeLayout>
  );
}
