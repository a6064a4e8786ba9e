export { StrikeScreen as default } from '@/features/strike/StrikeScreen';
