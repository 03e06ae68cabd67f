export { ViewScreen as default } from '@/features/view/view-screen';
