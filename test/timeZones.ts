/** Two zones with different clock changes, a 45-minute offset, and both sides of the date line. */
export const TIME_ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
