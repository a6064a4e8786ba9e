export { RegionStep as default } from '@/features/onboarding/OnboardingSteps';
