declare global {
  interface FormData {
    /** React Native's XHR streams a file from this plain object. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

/** Three photos take this long on a weak 2G signal. */
const UPLOAD_TIMEOUT_MS = 180_000;

function appendValue(formData: FormData, field: string, value: string | number | Blob): void {
  if (typeof value !== 'object') {
    formData.append(field, String(value));
  } else if ('uri' in value) {
    formData.append(field, { uri: String(value.uri), name: 'photo.jpg', type: 'image/jpeg' });
  } else {
    formData.append(field, value);
  }
}

/** Replaces the generated serializer, which JSON-encodes a file on the phone. */
export function serializeMultipartBody(body: unknown): FormData {
  const formData = new FormData();
  for (const [field, fieldValue] of Object.entries(body as object)) {
    for (const value of [fieldValue].flat()) {
      if (value !== undefined) appendValue(formData, field, value);
    }
  }
  return formData;
}

/** Spread into every generated request that uploads a photo. */
export const UPLOAD_OPTIONS = {
  bodySerializer: serializeMultipartBody,
  timeout: UPLOAD_TIMEOUT_MS,
};
