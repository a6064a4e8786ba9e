export { EditAreaScreen as default } from '@/features/areas/EditAreaScreen';
