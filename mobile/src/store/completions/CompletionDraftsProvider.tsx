import { createContext, type ReactNode } from 'react';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useDependencies } from '../../services/dependencies';
import { useCurrentUser } from '../accountContext';
import { loadCompletionDrafts, type CompletionDrafts } from './completionDrafts';

const CompletionDraftsContext = createContext<CompletionDrafts | null>(null);

export function CompletionDraftsProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const userId = useCurrentUser().id;
  const drafts = useLoadedValue(() => loadCompletionDrafts(dependencies, userId));
  return drafts && <CompletionDraftsContext value={drafts}>{children}</CompletionDraftsContext>;
}

export function useCompletionDrafts(): CompletionDrafts {
  return useRequiredContext(CompletionDraftsContext, 'CompletionDraftsContext');
}
