import { formatCoordinates, parseCoordinates } from '@mohir-usta/common/coordinates';
import { formatPhone } from '@mohir-usta/common/phone';
import type { AdminServiceRequest, ServiceRequestInput } from '@/api/generated/types.gen';

export interface RequestFormValues extends Omit<ServiceRequestInput, 'lat' | 'lng'> {
  backupPhone: string;
  productId: string;
  /** Coordinates or a map link, as typed. */
  location: string;
}

export function createDefaultValues(
  request: AdminServiceRequest | undefined,
): Partial<RequestFormValues> {
  return {
    customerName: request?.customerName ?? '',
    customerPhone: formatPhone(request?.customerPhone ?? ''),
    backupPhone: formatPhone(request?.backupPhone ?? ''),
    regionId: request?.regionId ?? '',
    address: request?.address ?? '',
    location: request ? formatCoordinates(request) : '',
    problem: request?.problem ?? '',
    productId: request?.productId ?? '',
    feeUzs: request?.feeUzs,
    feePayer: request?.feePayer ?? 'customer',
  };
}

export function createRequestInput({
  location,
  ...values
}: RequestFormValues): ServiceRequestInput {
  const coordinates = parseCoordinates(location);
  if (!coordinates) throw new Error('location must be validated before submission');
  return {
    ...values,
    ...coordinates,
    backupPhone: values.backupPhone.trim() || null,
    productId: values.productId || null,
  };
}
