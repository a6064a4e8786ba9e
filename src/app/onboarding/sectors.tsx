export { SectorsStep as default } from '@/features/onboarding/OnboardingSteps';
