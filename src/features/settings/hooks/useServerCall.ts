import { useState } from 'react';

import type { CallableName, Callables } from '../../../domain';
import { useServices } from '../../../services';
import { callFunction } from '../../../sync/firebase/callFunction';
import { useIsOnline } from '../../session';
import { getServerErrorMessage } from '../services/serverErrors';

/** For changes that only the server can make. `callServer` resolves with null after setting `errorMessage`. */
export function useServerCall() {
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const [errorMessage, setErrorMessage] = useState('');
  const [isCalling, setIsCalling] = useState(false);

  async function callServer<Name extends CallableName>(
    name: Name,
    request: Callables[Name]['request'],
  ): Promise<Callables[Name]['response'] | null> {
    setErrorMessage('');
    setIsCalling(true);
    try {
      return await callFunction(firebase, name, request);
    } catch (error) {
      setErrorMessage(getServerErrorMessage(error));
      return null;
    } finally {
      setIsCalling(false);
    }
  }

  return { callServer, canCall: isOnline && !isCalling, errorMessage, setErrorMessage };
}
