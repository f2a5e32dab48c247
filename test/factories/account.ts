import type { User } from '../../src/services/api/types';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'parent@example.com',
    role: 'guardian',
    region: 'KR',
    district: {
      code: '11440',
      provinceKo: '서울특별시',
      provinceEn: 'Seoul',
      nameKo: '마포구',
      nameEn: 'Mapo-gu',
    },
    language: 'en',
    timeZone: 'Asia/Seoul',
    pushToken: null,
    clinicId: null,
    clinic: null,
    deletionStatus: null,
    createdAt: '2025-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildCoordinator(overrides: Partial<User> = {}): User {
  return buildUser({
    email: 'coordinator@example.com',
    role: 'coordinator',
    district: null,
    clinicId: 'clinic-1',
    clinic: { id: 'clinic-1', name: 'Example Eye Clinic' },
    ...overrides,
  });
}
