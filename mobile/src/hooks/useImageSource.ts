import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { createAuthorizationHeader } from '../api/configureApiClient';
import { useDependencies } from '../services/dependencies';
import { useSession } from '../store/accountContext';

/** A file on the server, by its relative URL, or an unsent photo on the phone, by its name. */
export type PhotoReference = { url: string } | { photoName: string };

/** The session token goes only to paths on the API's own origin. */
export function useImageSource(photo: PhotoReference): ImageSource {
  const { apiOrigin, photoStorage } = useDependencies();
  const { token } = useSession();
  const uri = 'url' in photo ? apiOrigin + photo.url : photoStorage.getUri(photo.photoName);

  return useMemo(
    () =>
      uri.startsWith(`${apiOrigin}/`)
        ? { uri, headers: { Authorization: createAuthorizationHeader(token) } }
        : { uri },
    [uri, apiOrigin, token],
  );
}
