export { SchoolsScreen as default } from '@/features/schools/SchoolsScreen';
