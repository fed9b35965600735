import { getFailureCode } from '@mohir-usta/common/apiErrors';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSessionStore } from '../store/SessionProvider';
import { login, register, verifyCode } from './generated/sdk.gen';
import type {
  CodeDelivery,
  LoginInput,
  RegistrationInput,
  VerificationInput,
} from './generated/types.gen';

export type CodeRequest = LoginInput | RegistrationInput;

const RESEND_INTERVAL_SECONDS = 60;

async function requestCode(request: CodeRequest): Promise<CodeDelivery> {
  try {
    const response = await ('fullName' in request
      ? register({ body: request })
      : login({ body: request }));
    return response.data;
  } catch (error) {
    // The code that was sent moments ago is still valid, so the user can go on to enter it.
    if (getFailureCode(error) === 'resend_too_soon')
      return { resendAfterSeconds: RESEND_INTERVAL_SECONDS };
    throw error;
  }
}

export function useRequestCode(): UseMutationResult<CodeDelivery, Error, CodeRequest> {
  return useMutation({ mutationFn: requestCode });
}

export function useVerifyCode(): UseMutationResult<void, Error, VerificationInput> {
  const sessionStore = useSessionStore();
  return useMutation({
    mutationFn: async (body) => sessionStore.startSession((await verifyCode({ body })).data),
  });
}
