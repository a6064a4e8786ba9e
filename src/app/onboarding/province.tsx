export { ProvinceStep as default } from '@/features/onboarding/OnboardingSteps';
