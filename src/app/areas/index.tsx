export { AreasScreen as default } from '@/features/areas/AreasScreen';
