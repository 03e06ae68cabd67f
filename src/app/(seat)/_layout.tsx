export { SeatLayout as default } from '@/features/seat-flow/seat-layout';
