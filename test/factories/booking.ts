import type { Appointment } from '../../src/services/api/appointmentsApi';
import type { NearbyClinic, Slot } from '../../src/services/api/clinicsApi';
import { buildChild } from './child';
import { buildVisionTest } from './visionTest';

/** A free slot on Monday 10 March 2098 at `time` (HH:mm) in Seoul. Its id is `slot-<time>`. */
export function buildSlot(time: string, overrides: Partial<Slot> = {}): Slot {
  return {
    id: `slot-${time}`,
    clinicId: 'clinic-1',
    startsAt: new Date(`2098-03-10T${time}+09:00`).toISOString(),
    durationMin: 30,
    taken: false,
    ...overrides,
  };
}

export function buildClinic(
  overrides: Partial<NearbyClinic> = {},
): NearbyClinic {
  return {
    id: 'clinic-1',
    name: 'Example Eye Clinic',
    district: {
      code: '11440',
      provinceKo: '서울특별시',
      provinceEn: 'Seoul',
      nameKo: '마포구',
      nameEn: 'Mapo-gu',
    },
    address: '1 Example-ro, Mapo-gu',
    phone: '02-000-0000',
    lat: 37.56,
    lng: 126.9,
    specialties: ['general', 'amblyopia'],
    pediatric: true,
    active: true,
    distanceKm: 0.8,
    nextSlots: [buildSlot('10:00'), buildSlot('14:00')],
    ...overrides,
  };
}

/** A request for `buildSlot('10:00')`. Only a request or a proposal has a response deadline. */
export function buildAppointment({
  status = 'requested',
  ...overrides
}: Partial<Appointment> = {}): Appointment {
  const slot = buildSlot('10:00');
  const awaitsAnswer = status === 'requested' || status === 'proposed';
  return {
    id: 'appointment-1',
    status,
    childId: 'child-1',
    testId: 'test-1',
    clinicId: 'clinic-1',
    slotId: slot.id,
    child: buildChild(),
    test: buildVisionTest({ rightAcuity: 0.4, outcome: 'refer' }),
    clinic: buildClinic(),
    slot,
    guardianContact: { email: 'parent@example.com', phone: '' },
    note: '',
    sharePhotos: false,
    requestedStartsAt: slot.startsAt,
    proposedStartsAt: null,
    closureReason: null,
    declineReason: null,
    cancellationDeadline: '2098-03-09T01:00:00Z',
    responseDeadline: awaitsAnswer ? '2098-03-04T01:00:00Z' : null,
    createdAt: '2098-03-01T01:00:00Z',
    updatedAt: '2098-03-01T01:00:00Z',
    ...overrides,
  };
}
