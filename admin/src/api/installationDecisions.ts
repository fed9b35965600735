import { getFailureCode } from '@mohir-usta/common/apiErrors';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type Mutation,
  type MutationState,
} from '@tanstack/react-query';
import { adminApproveInstallation, adminRejectInstallation } from './generated/sdk.gen';
import type { InstallationReview } from './generated/types.gen';

const MUTATION_KEY = ['installationDecision'];
const REQUEST_TIMEOUT_MS = 15_000;

export interface Decision {
  id: string;
  serial: string;
  /** Null approves. */
  rejectReason: string | null;
}

export interface SentDecision {
  decision: Decision;
  /** `conflict`: the installation had already been decided. `failed`: it may still be pending. */
  status: 'sending' | 'saved' | 'conflict' | 'failed';
  error: Error | null;
}

export interface Decisions {
  sentDecisions: SentDecision[];
  sendDecision(decision: Decision): void;
  dismissDecision(installationId: string): void;
}

function confirmUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** The browser asks before closing the tab while the request is in flight. */
async function postDecision({ id, rejectReason }: Decision): Promise<InstallationReview> {
  const options = { path: { id }, timeout: REQUEST_TIMEOUT_MS };
  const unloadListener = { handleEvent: confirmUnload };
  window.addEventListener('beforeunload', unloadListener);
  try {
    const response = await (rejectReason === null
      ? adminApproveInstallation(options)
      : adminRejectInstallation({ ...options, body: { reason: rejectReason } }));
    return response.data;
  } finally {
    window.removeEventListener('beforeunload', unloadListener);
  }
}

function getDecision(mutation: Mutation): Decision {
  return mutation.state.variables as Decision;
}

function getStatus({ status, error }: MutationState): SentDecision['status'] {
  if (status === 'success') return 'saved';
  if (status !== 'error') return 'sending';
  return getFailureCode(error) === 'already_reviewed' ? 'conflict' : 'failed';
}

/** Decisions stay in the mutation cache, so a failure survives navigation and a new sign-in. */
export function useDecisionRequests(callbacks: {
  onSaved(decision: Decision): void;
  onFailed(decision: Decision, error: Error): void;
}): Decisions {
  const queryClient = useQueryClient();
  const mutationCache = queryClient.getMutationCache();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: postDecision,
    gcTime: Infinity,
    onSuccess: async (installation, decision) => {
      const queryKey = ['installation', decision.id];
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, installation);
      callbacks.onSaved(decision);
    },
    onError: (error, decision) => {
      void queryClient.invalidateQueries({ queryKey: ['installation', decision.id] });
      void queryClient.invalidateQueries({ queryKey: ['reviewQueue'] });
      callbacks.onFailed(decision, error);
    },
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: ['queues'] });
      void queryClient.invalidateQueries({ queryKey: ['installations'] });
    },
  });
  const sentDecisions = useMutationState({
    filters: { mutationKey: MUTATION_KEY },
    select: (mutation): SentDecision => ({
      decision: getDecision(mutation),
      status: getStatus(mutation.state),
      error: mutation.state.error,
    }),
  });

  function findMutation(installationId: string): Mutation | undefined {
    return mutationCache
      .findAll({ mutationKey: MUTATION_KEY })
      .find((mutation) => getDecision(mutation).id === installationId);
  }

  function dismissDecision(installationId: string): void {
    const mutation = findMutation(installationId);
    if (mutation) mutationCache.remove(mutation);
  }

  function sendDecision(decision: Decision): void {
    if (findMutation(decision.id)?.state.status === 'pending') return;
    dismissDecision(decision.id);
    mutate(decision);
  }

  return { sentDecisions, sendDecision, dismissDecision };
}
