export { MySeatsScreen as default } from '@/features/saved/my-seats-screen';
