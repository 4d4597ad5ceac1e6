import type { DeviceContact } from '@/services/contactSource';

import { createRandom } from './random';

const GIVEN_NAMES = `Aisha Amélie Anna Arjun Ben Björn Carla Chen Chloe Daniel David Elena Émile Eva
  Fatima Grace Hana Hugo Ingrid Isaac James José Julia Kenji Lars Leila Liam Łukasz Maria Mateo Mei
  Nadia Noah Olivia Omar Priya Rosa Sam Sofia Tariq Tomás Uma Victor Wen Yara Zoë`.split(/\s+/);

const FAMILY_NAMES = `Adeyemi Ahmed Andersen Baker Brandt Carter Chaudhry Cohen Costa Dubois Durand
  Evans Fernández Fischer Foster García Haddad Ivanov Jensen Kim Kowalski Larsen Lopez Mendes Müller
  Nakamura Ng Nguyen Novák O’Brien Okafor Patel Quinn Rossi Santos Silva Singh Tanaka Vargas Walker
  Weiss Yılmaz Young Zhang`.split(/\s+/);

export function generateContacts(
  contactCount: number,
  seed: number,
): (DeviceContact & { fullName: string })[] {
  const random = createRandom(seed);

  return Array.from({ length: contactCount }, (_, index) => ({
    id: `contact-${index}`,
    fullName: `${random.pickElement(GIVEN_NAMES)} ${random.pickElement(FAMILY_NAMES)}`,
    company: null,
    phoneNumber: `555-${String(index).padStart(4, '0')}`,
  }));
}
