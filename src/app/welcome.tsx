export { WelcomeScreen as default } from '@/components/pairing/WelcomeScreen';
