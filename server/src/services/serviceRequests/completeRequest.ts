import { runInTransaction } from '../../database/transactions.js';
import type { AssignedRequest, CompletionInput } from '../../schemas/serviceRequests.js';
import { lockActiveInstaller } from '../accounts/accountGuards.js';
import { registerPhotos, runWithStoredPhotos } from '../files/photoStorage.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getAssignedRequest } from './installerRequestQueries.js';
import { recordRequestEvent } from './requestEvents.js';
import { assertRequestState, lockRequest } from './requestGuards.js';

/** A repeat returns the request with its original photo and note. */
export async function completeRequest(
  context: ServiceContext,
  userId: string,
  requestId: string,
  { photo, note }: CompletionInput,
): Promise<AssignedRequest> {
  // This unlocked check spares a retry the photo processing; the transaction repeats it locked.
  const original = await getAssignedRequest(userId, requestId);
  if (original.state === 'done') return original;

  await runWithStoredPhotos(context, { uploaderId: userId, contents: [photo] }, (photos) =>
    runInTransaction(async () => {
      await lockActiveInstaller(userId);
      const request = await lockRequest({ id: requestId, takenBy: userId });
      if (request.state === 'done') return;
      assertRequestState(request, ['taken']);

      const [completedPhotoId] = await registerPhotos(context, photos, {
        purpose: 'service_request',
        ownerId: userId,
      });
      await request.update({
        state: 'done',
        completedAt: context.clock.getTime(),
        completedPhotoId,
        note,
        feeState: request.feePayer === 'manufacturer' && request.feeUzs > 0 ? 'pending' : null,
      });
      await recordRequestEvent(context, request, { type: 'completed', actorId: userId });
    }),
  );
  return getAssignedRequest(userId, requestId);
}
