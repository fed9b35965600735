import { randomUUID } from 'node:crypto';
import type {
  ClosedServiceRequest,
  Notification,
  OpenServiceRequest,
  TakenServiceRequest,
} from '../src/api/generated/types.gen';

export const OPEN_REQUEST: OpenServiceRequest = {
  id: 'request-1',
  number: 1042,
  state: 'open',
  regionId: 'UZ-NG',
  productId: 'premium-80',
  modelName: 'Premium 80 L',
  problem: 'Suv isimayapti',
  feeUzs: 150_000,
  feePayer: 'customer',
  distanceKm: 2.4,
  createdAt: '2027-01-05T04:12:00Z',
};

const ASSIGNMENT = { takenBy: 'user-aziz', takenAt: '2027-01-05T04:30:00Z' };

export const TAKEN_REQUEST: TakenServiceRequest = {
  ...OPEN_REQUEST,
  ...ASSIGNMENT,
  state: 'taken',
  customerName: 'Dilshod Rahimov',
  customerPhone: '+998902000001',
  backupPhone: '+998932000002',
  address: 'Navoiy ko‘chasi, 12-uy',
  lat: 41.0153,
  lng: 71.6556,
};

export const DONE_REQUEST: ClosedServiceRequest = {
  ...OPEN_REQUEST,
  ...ASSIGNMENT,
  state: 'done',
  completedAt: '2027-01-05T07:00:00Z',
  completedPhotoUrl: '/api/v1/files/photo-1',
  note: 'Termostat almashtirildi',
  cancelReason: null,
  feeState: null,
  feeDeclineReason: null,
};

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    type: 'service_request_opened',
    refId: OPEN_REQUEST.id,
    title: 'Yangi xabar',
    body: 'Xabar matni',
    readAt: null,
    createdAt: '2027-01-05T04:12:00Z',
    ...overrides,
  };
}
