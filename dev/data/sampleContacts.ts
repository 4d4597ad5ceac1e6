import type { DeviceContact } from '@/services/contactSource';

/** Invented entries, unsorted. They include namesakes, accents, an emoji and missing names. */
export const SAMPLE_CONTACTS: DeviceContact[] = [
  { id: 'contact-maria', fullName: 'Maria Lopez', company: null, phoneNumber: '555-0101' },
  { id: 'contact-james', fullName: 'James Carter', company: null, phoneNumber: '555-0102' },
  { id: 'contact-priya', fullName: 'Priya Patel', company: null, phoneNumber: '555-0103' },
  { id: 'contact-daniel', fullName: 'Daniel Kim', company: null, phoneNumber: '555-0104' },
  { id: 'contact-sofia', fullName: 'Sofia Rossi', company: null, phoneNumber: '555-0105' },
  { id: 'contact-zoe', fullName: 'Zoë Brandt', company: null, phoneNumber: null },
  { id: 'contact-anna', fullName: 'Anna Weiss', company: null, phoneNumber: '555-0106' },
  { id: 'contact-ben-1', fullName: 'Ben Foster', company: null, phoneNumber: '555-0142' },
  { id: 'contact-ben-2', fullName: 'Ben Foster', company: null, phoneNumber: '555-0177' },
  { id: 'contact-emile', fullName: 'Émile Durand', company: null, phoneNumber: '555-0107' },
  { id: 'contact-carla', fullName: 'Carla Mendes', company: null, phoneNumber: '555-0108' },
  { id: 'contact-david', fullName: 'David Ng', company: null, phoneNumber: '555-0109' },
  { id: 'contact-emoji', fullName: '🌻 Grandma', company: null, phoneNumber: '555-0110' },
  { id: 'contact-company', fullName: '', company: 'Harbor Bike Repair', phoneNumber: '555-0111' },
  { id: 'contact-phone', fullName: null, company: null, phoneNumber: '555-0199' },
  { id: 'contact-nameless', fullName: '', company: null, phoneNumber: null },
];
